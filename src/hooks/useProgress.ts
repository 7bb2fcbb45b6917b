import { useRef, useState } from 'react';
import type { OnProgress } from '@/domain/log/batches';

const DRAW_EVERY_MS = 100;

/** How far some long work has got. Reporting pauses the work now and then, so that the bar gets drawn. */
export function useProgress(): [fraction: number, report: OnProgress] {
  const [fraction, setFraction] = useState(0);
  const drawnAt = useRef(0);

  async function report(done: number) {
    if (done > 0 && Date.now() - drawnAt.current < DRAW_EVERY_MS) return;
    drawnAt.current = Date.now();
    setFraction(done);
    await new Promise((resolve) => setTimeout(resolve));
  }

  return [fraction, report];
}
