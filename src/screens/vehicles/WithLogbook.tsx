import type { ReactNode } from 'react';
import { QueryResult } from '@/components/QueryResult';
import type { Logbook } from '@/domain/log/logbook';
import { useLogbook } from '@/hooks/useLogbook';
import { Missing } from '@/navigation/Missing';

/** Turns the vehicle id in a route into its logbook. */
export function WithLogbook({ id, children }: { id: string; children: (logbook: Logbook) => ReactNode }) {
  const query = useLogbook(id);
  return (
    <QueryResult key={id} query={query}>
      {(logbook) => (logbook ? children(logbook) : <Missing />)}
    </QueryResult>
  );
}
