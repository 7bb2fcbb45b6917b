import { aCaller, anAddress, aShare, fillUpRow, type Share, tombstoneOf, vehicleRow } from '@test/caller';
import { describeEitherServer } from '@test/eitherServer';
import { fakeReceipt } from '@test/fakeBilling';
import { FORMER_MEMBER } from '../roles';

describeEitherServer((server) => {
  let share: Share;
  let vehicleId: string;

  beforeEach(async () => {
    share = await aShare(server());
    vehicleId = share.vehicleId;
  });

  it('has an invitation waiting for an address that signs in later', async () => {
    const email = anAddress();
    await share.invite(email, 'viewer');

    const { data } = await (await aCaller(server(), { email })).pull();

    expect(data.invitations).toEqual([{ vehicleId, vehicleName: 'Civic', ownerName: 'Owner', role: 'viewer' }]);
  });

  it('changes a member’s role on a second invitation', async () => {
    const member = await share.aMember('editor');

    await share.invite(member.account.email, 'viewer');

    expect((await member.pull()).data.vehicles).toMatchObject([{ role: 'viewer' }]);
  });

  it('shows a member names but no addresses', async () => {
    const { data } = await (await share.aMember()).pull();

    expect(data.vehicles[0]?.participants).toMatchObject([
      { displayName: 'Owner', email: null },
      { displayName: 'Member', email: null },
    ]);
  });

  it('refuses an eleventh participant', async () => {
    for (let count = 0; count < 10; count++) await share.invite(anAddress());

    expect((await share.invite(anAddress())).status).toBe(409);
  });

  it('declines the deletion of a shared vehicle by a restore', async () => {
    await share.aMember();

    const { data } = await share.owner.push(vehicleId, [{ ...tombstoneOf(vehicleRow(vehicleId)), byRestore: true }]);

    expect(data.results).toMatchObject([{ row: { deleted: false } }]);
  });

  it('refuses a purchase that another account has claimed', async () => {
    const { http } = await aCaller(server());

    expect((await http.post('/billing/verify', fakeReceipt('paid', share.owner.account.id))).status).toBe(409);
  });

  describe('after the owner’s lapse', () => {
    it('refuses a new invitation', async () => {
      await share.subscribe('lapsed');

      expect((await share.invite(anAddress())).status).toBe(402);
    });

    it('refuses to accept a waiting one', async () => {
      const invitee = await share.anInvitee();
      await share.subscribe('lapsed');

      expect((await invitee.http.post(`/shares/${vehicleId}/accept`)).status).toBe(402);
    });

    it('still lets the owner make an editor a viewer', async () => {
      const editor = await share.aMember();
      await share.subscribe('lapsed');

      expect((await share.invite(editor.account.email, 'viewer')).status).toBe(204);
    });

    it('lets an editor go on reading and writing', async () => {
      const editor = await share.aMember();
      await share.subscribe('lapsed');

      await editor.push(vehicleId, [fillUpRow(vehicleId)], false);

      expect((await editor.pull(vehicleId)).data.rows).toHaveLength(2);
    });
  });

  describe('deleting an account', () => {
    it('ends the share for the owner’s members', async () => {
      const member = await share.aMember();

      await share.owner.http.delete('/account');

      expect((await member.pull(vehicleId)).data).toMatchObject({ vehicles: [{ role: 'removed' }], rows: [] });
    });

    it('leaves only the numbers of a member’s entries', async () => {
      const member = await share.aMember();
      await member.push(
        vehicleId,
        [fillUpRow(vehicleId, { notes: 'mine', tags: ['a'], stationName: 'Jet', lat: 1, lng: 2 })],
        false,
      );

      await member.http.delete('/account');

      expect((await share.owner.pull(vehicleId, 2)).data.rows).toMatchObject([
        {
          createdBy: FORMER_MEMBER,
          data: { liters: 40, notes: null, tags: [], stationName: null, lat: null, lng: null },
        },
      ]);
    });
  });
});
