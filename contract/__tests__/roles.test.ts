import { randomUUID } from 'node:crypto';
import {
  aCaller,
  anAddress,
  type AnyServer,
  aShare,
  callerWith,
  fillUpRow,
  type Share,
  tombstoneOf,
  vehicleRow,
} from '@test/caller';
import { describeEitherServer } from '@test/eitherServer';
import type { AccountTier } from '../store';

type Anyone = ReturnType<typeof callerWith>;
type Call = (caller: Anyone, vehicleId: string) => Promise<unknown>;

const PEOPLE: [string, (share: Share, server: AnyServer) => Anyone | Promise<Anyone>][] = [
  ['the owner', ({ owner }) => owner],
  ['an editor', ({ aMember }) => aMember('editor')],
  ['a viewer', ({ aMember }) => aMember('viewer')],
  ['an invitee', ({ anInvitee }) => anInvitee()],
  [
    'a removed editor',
    async ({ aMember, remove }) => {
      const member = await aMember();
      await remove(member);
      return member;
    },
  ],
  ['a stranger', (_, server) => aCaller(server)],
  ['someone signed out', (_, server) => callerWith(server)],
];

const statusOf = ({ status }: { status: number }) => status;

const readRows: Call = async ({ pull }, id) => {
  const { status, data } = await pull(id);
  return status === 200 ? `${data.rows.length} rows` : status;
};

const deleteTheVehicle: Call = async ({ push }, id) => {
  const { status, data } = await push(id, [tombstoneOf(vehicleRow(id))], false);
  return status === 200 && data.results.some((result) => 'refused' in result) ? 'refused' : status;
};

/** Each route, and what it answers to each of the people above, in their order. */
const ROUTES: [string, Call, unknown[]][] = [
  ['pull', readRows, ['1 rows', '1 rows', '1 rows', '0 rows', '0 rows', '0 rows', 401]],
  [
    'push a log',
    ({ push }, id) => push(id, [fillUpRow(id)], false).then(statusOf),
    [200, 200, 403, 403, 403, 403, 401],
  ],
  ['delete the vehicle', deleteTheVehicle, [200, 'refused', 403, 403, 403, 403, 401]],
  [
    'invite',
    ({ http }, vehicleId) => http.post('/shares', { vehicleId, email: anAddress(), role: 'viewer' }).then(statusOf),
    [204, 403, 403, 403, 403, 403, 401],
  ],
  ['accept', ({ http }, id) => http.post(`/shares/${id}/accept`).then(statusOf), [404, 404, 404, 204, 404, 404, 401]],
  ['leave', ({ http }, id) => http.post(`/shares/${id}/leave`).then(statusOf), [404, 204, 204, 204, 204, 404, 401]],
  [
    'remove',
    ({ http }, id) => http.delete(`/shares/${id}/participants/${randomUUID()}`).then(statusOf),
    [204, 403, 403, 403, 403, 403, 401],
  ],
  [
    'ask for the tier',
    ({ http }) =>
      http.post<Partial<AccountTier>>('/billing/verify', {}).then(({ data, status }) => data.tier ?? status),
    ['paid', 'free', 'free', 'free', 'free', 'free', 401],
  ],
  ['read a backup', ({ http }) => http.get('/backup/latest').then(statusOf), [404, 404, 404, 404, 404, 404, 401]],
  ['delete the account', ({ http }) => http.delete('/account').then(statusOf), [204, 204, 204, 204, 204, 204, 401]],
];

describeEitherServer((server) => {
  describe.each(ROUTES)('%s', (_, call, answers) => {
    it.each(PEOPLE.map(([who, become], index) => [who, answers[index], become] as const))(
      'answers %s with %s',
      async (_who, answer, become) => {
        const share = await aShare(server());

        expect(await call(await become(share, server()), share.vehicleId)).toBe(answer);
      },
    );
  });
});
