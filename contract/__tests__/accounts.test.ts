import { aCaller, anOwner, askForCode, callerWith } from '@test/caller';
import { describeEitherServer } from '@test/eitherServer';
import { FORMAT_HEADER } from '../wire';

describeEitherServer((server) => {
  const verify = (body: object) => callerWith(server()).http.post('/auth/verify', body);

  it('signs one address into one account, whatever its case', async () => {
    const first = await aCaller(server());

    const second = await aCaller(server(), { email: first.account.email.toUpperCase() });

    expect(second.account.id).toBe(first.account.id);
  });

  it('takes a code once', async () => {
    const sent = await askForCode(server());

    expect([(await verify(sent)).status, (await verify(sent)).status]).toEqual([200, 400]);
  });

  it('refuses the right code after five wrong ones', async () => {
    const sent = await askForCode(server());
    for (let guess = 0; guess < 5; guess++) await verify({ ...sent, code: 'wrong' });

    expect((await verify(sent)).status).toBe(400);
  });

  it('refuses an address that would add a mail header', async () => {
    const response = await callerWith(server()).http.post('/auth/request', {
      email: 'a@example.com\r\nBcc: b@example.com',
    });

    expect(response.status).toBe(400);
  });

  it('ends a session at sign-out', async () => {
    const caller = await aCaller(server());

    await caller.http.post('/auth/sign-out');

    expect((await caller.pull()).status).toBe(401);
  });

  it('tells an app with another format to update', async () => {
    const { http } = await aCaller(server());

    expect((await http.get('/sync/pull', { headers: { [FORMAT_HEADER.name]: '0' } })).status).toBe(426);
  });

  it('has nothing for an address whose account was deleted', async () => {
    const { owner, vehicleId } = await anOwner(server());

    await owner.http.delete('/account');

    const again = await aCaller(server(), { email: owner.account.email });
    expect((await again.pull(vehicleId)).data).toMatchObject({ vehicles: [], rows: [] });
  });

  describe('a backup', () => {
    const asText = { headers: { 'Content-Type': 'text/plain' }, responseType: 'text' } as const;

    it('comes back as it was sent', async () => {
      const { http } = await aCaller(server());

      await http.put('/backup/latest', '{ "note": "é ⛽" }', asText);

      expect((await http.get('/backup/latest', asText)).data).toBe('{ "note": "é ⛽" }');
    });

    it('is hidden from another account', async () => {
      await (await aCaller(server())).http.put('/backup/latest', '{}', asText);

      expect((await (await aCaller(server())).http.get('/backup/latest')).status).toBe(404);
    });

    it('is refused under a sixth name', async () => {
      const { http } = await aCaller(server());
      for (const name of 'abcde') await http.put(`/backup/${name}`, '{}', asText);

      expect((await http.put('/backup/f', '{}', asText)).status).toBe(409);
    });
  });
});
