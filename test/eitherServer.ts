import { FAKE_CODE } from '../dev/fakeServer/accountRoutes';
import { fakeServer } from '../dev/fakeServer/fakeServer';
import type { AnyServer } from './caller';
import { type RealServer, startRealServer } from './realServer';

/** Runs the same tests against the real server and the fake one, which keeps the fake honest. */
export function describeEitherServer(tests: (server: () => AnyServer) => void): void {
  describe('the real server', () => {
    let real: RealServer;
    beforeAll(async () => void (real = await startRealServer()));
    afterAll(() => real.stop());
    tests(() => real);
  });

  describe('the fake server', () => {
    const { adapter } = fakeServer();
    tests(() => ({ address: { adapter }, codeFor: async () => FAKE_CODE }));
  });
}
