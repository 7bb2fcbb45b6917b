import { randomUUID } from 'node:crypto';
import { aCaller, anOwner, type Caller, fillUpRow, tombstoneOf, vehicleRow } from '@test/caller';
import { describeEitherServer } from '@test/eitherServer';

describeEitherServer((server) => {
  let owner: Caller;
  let vehicleId: string;
  beforeEach(async () => void ({ owner, vehicleId } = await anOwner(server())));

  async function resultsOf(...rows: object[]) {
    return (await owner.push(vehicleId, rows)).data.results;
  }

  it('serves only the rows after a revision', async () => {
    const row = fillUpRow(vehicleId);
    await resultsOf(row);

    expect((await owner.pull(vehicleId, 1)).data).toMatchObject({
      vehicles: [{ id: vehicleId, role: 'owner', revision: 2 }],
      rows: [{ ...row, createdBy: owner.account.id, revision: 2 }],
    });
  });

  it.each([
    ['a newer', 6, 'second'],
    ['an equal', 5, 'first'],
    ['an older', 4, 'first'],
  ])('answers %s stamp with the row that wins', async (_, updatedAt, notes) => {
    const id = randomUUID();
    await resultsOf(fillUpRow(vehicleId, { id, notes: 'first' }, 5));

    expect(await resultsOf(fillUpRow(vehicleId, { id, notes: 'second' }, updatedAt))).toMatchObject([
      { row: { data: { notes } } },
    ]);
  });

  it('keeps any text as it was typed', async () => {
    const notes = `'); DROP TABLE log_rows; -- \\ "\u0000" \ud83d ⛽`;
    await resultsOf(fillUpRow(vehicleId, { notes }));

    expect((await owner.pull(vehicleId, 1)).data.rows).toMatchObject([{ data: { notes } }]);
  });

  it('refuses a bad row and takes the good one beside it', async () => {
    const bad = [{ ...fillUpRow(vehicleId), data: {} }, fillUpRow(randomUUID())];

    expect(await resultsOf(...bad, fillUpRow(vehicleId))).toMatchObject([
      { refused: 'invalid' },
      { refused: 'invalid' },
      { row: { revision: 2 } },
    ]);
  });

  it('tombstones the logs of a deleted vehicle', async () => {
    await resultsOf(fillUpRow(vehicleId));

    await resultsOf(tombstoneOf(vehicleRow(vehicleId)));

    expect((await owner.pull(vehicleId)).data.rows).toMatchObject([{ data: null }, { data: null }]);
  });

  it('refuses a live log of a deleted vehicle', async () => {
    await resultsOf(tombstoneOf(vehicleRow(vehicleId)));

    expect(await resultsOf(fillUpRow(vehicleId))).toMatchObject([{ refused: 'vehicleDeleted' }]);
  });

  it('refuses more than 200 rows in a push', async () => {
    expect(
      (
        await owner.push(
          vehicleId,
          Array.from({ length: 201 }, () => fillUpRow(vehicleId)),
        )
      ).status,
    ).toBe(400);
  });

  it('serves another account nothing', async () => {
    expect((await (await aCaller(server())).pull(vehicleId)).data).toMatchObject({ vehicles: [], rows: [] });
  });

  it.each([
    [true, 409],
    [false, 403],
  ])('answers another account’s push with owned %s by %d', async (owned, status) => {
    expect((await (await aCaller(server())).push(vehicleId, [fillUpRow(vehicleId)], owned)).status).toBe(status);
  });
});
