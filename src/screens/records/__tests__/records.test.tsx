import { act, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@/domain/time/calendar';
import { aRecord, aVehicle, daysFromNow, VEHICLE_ID } from '@test/builders';
import { choose, enter, flip, openTab, openVehicle, tap, tapInTurn } from '@test/driver';
import { fakeReminders } from '@test/fakeReminders';
import { renderApp } from '@test/renderApp';

async function openRecords(setup?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(setup);
  await openVehicle();
  await openTab('Records');
  return app;
}

const expiringInsurance = () => aRecord({ type: 'insurance', at: daysFromNow(-345), expiresOn: daysFromNow(20) });

describe('the Records tab', () => {
  const records = [aRecord({ vendor: 'Café Citroën', cost: 8000 }), aRecord({ type: 'expense', cost: 500 })];

  it('shows a new record', async () => {
    await openRecords();

    await tap('Add record');
    await choose('Maintenance');
    await enter({ Cost: '120', Vendor: 'Corner garage' });
    await tap('Save record');

    expect(screen.getByRole('button', { name: /^Maintenance, Corner garage, \$120\.00/ })).toBeOnTheScreen();
  });

  it('searches without regard to case or accents', async () => {
    await openRecords({ records });

    await enter({ 'Search records': 'CAFE citroen' });

    expect(screen.getByRole('button', { name: /\$/ })).toHaveAccessibleName(/Café Citroën/);
  });

  it('totals only the chosen type', async () => {
    await openRecords({ records });
    expect(screen.getByText('$85.00')).toBeOnTheScreen();

    await choose('Expense');

    expect(screen.getAllByText('$5.00')).toHaveLength(2);
  });

  it('brings a deleted record back on Undo', async () => {
    const { stored } = await openRecords({ records });
    await tap(/^Expense/);

    await tap('Delete record');
    await tap('Undo');

    expect(await stored.records()).toHaveLength(2);
  });
});

it('keeps the paid fields of a record that a lapsed driver edits', async () => {
  const paid = { category: 'Oil change', parts: 'Filter', nextDueOdometerKm: 9000.123, nextDueDate: '2030-01-01' };
  const { stored } = await openRecords({ plan: 'lapsed', records: [aRecord(paid)] });

  await tap(/^Oil change, \$80/);
  await enter({ Cost: '95' });
  await tap('Save record');

  expect(await stored.records()).toMatchObject([{ ...paid, cost: 9500 }]);
});

describe('"Log it"', () => {
  const oilChange = aRecord({ category: 'Oil change', odometerKm: 1000, nextDueOdometerKm: 6000 });

  it('counts the interval from the reading typed', async () => {
    await openRecords({ plan: 'paid', records: [oilChange] });

    await tap('Log it');
    await enter({ Odometer: '6540' });

    expect(screen.getByLabelText('Next due at')).toHaveDisplayValue('11540');
  });

  it('sets no new target without Plus', async () => {
    await openRecords({ plan: 'lapsed', records: [oilChange] });

    await tap('Log it');
    await enter({ Cost: '80' });
    await tap('Save record');

    expect(screen.queryByRole('button', { name: 'Log it' })).not.toBeOnTheScreen();
    expect(screen.getByText('2 records')).toBeOnTheScreen();
  });

  it('leaves alone a target that the driver typed', async () => {
    await openRecords({ plan: 'paid', records: [oilChange] });

    await tap('Log it');
    await enter({ 'Next due at': '20000', Odometer: '6540' });

    expect(screen.getByLabelText('Next due at')).toHaveDisplayValue('20000');
  });
});

describe('reminders', () => {
  it('shows the most urgent item on Vehicles', async () => {
    await renderApp({ records: [expiringInsurance(), aRecord({ type: 'registration', expiresOn: daysFromNow(-3) })] });

    expect(await screen.findByRole('button', { name: /^Registration overdue by 3 days/ })).toBeOnTheScreen();
  });

  it('offers to turn them on beside a due item that came from elsewhere', async () => {
    const reminders = fakeReminders({ isAllowed: false });
    await openRecords({ records: [expiringInsurance()], services: { reminders } });

    await tap('Turn on reminders');

    await waitFor(() => expect(reminders.scheduled()).toHaveLength(2));
  });

  it('asks for notifications when a due item is saved, then schedules it', async () => {
    const reminders = fakeReminders({ isAllowed: false });
    await openRecords({ records: [expiringInsurance()], services: { reminders } });
    expect(reminders.scheduled()).toEqual([]);

    await tap(/^Insurance, \$/);
    await tap('Save record');

    await waitFor(() =>
      expect(reminders.scheduled()).toMatchObject([
        { body: 'Insurance due in 7 days' },
        { body: 'Insurance due today' },
      ]),
    );
  });

  it.each([
    ['a renewal', ['Renew', 'Save record']],
    ['a delete', [/^Insurance, \$/, 'Delete record']],
    ['an archive', ['Edit vehicle', 'Archive vehicle', 'Archive']],
  ])('%s cancels the reminder', async (_, taps) => {
    const { reminders } = await openRecords({ records: [expiringInsurance()] });
    const thisMonth = () => reminders.scheduled().filter(({ at }) => at < Date.now() + 30 * DAY_MS);
    expect(thisMonth()).toHaveLength(2);

    await tapInTurn(...taps);

    await waitFor(() => expect(thisMonth()).toEqual([]));
  });

  it('opens the vehicle’s records when one is tapped', async () => {
    const { reminders } = await renderApp({ records: [expiringInsurance()] });

    act(() => reminders.open(VEHICLE_ID));

    expect(await screen.findByRole(/tab|button/, { name: 'Records' })).toBeSelected();
  });
});

describe('the shared history', () => {
  async function sharedHistory({ withCosts = false }) {
    const { files } = await openRecords({
      vehicles: [aVehicle({ boughtPrice: 1_234_500 })],
      records: [aRecord({ notes: '<b>x</b>' })],
    });
    await tap('Ownership and history');
    if (withCosts) await flip('Include costs');
    await tap('Share history');
    return files.shared[0]?.text;
  }

  it('prints markup in a note as typed', async () => {
    expect(await sharedHistory({})).toContain('&lt;b&gt;x&lt;/b&gt;');
  });

  it('has no amounts unless they are asked for', async () => {
    expect(await sharedHistory({ withCosts: false })).not.toContain('$');
  });

  it('has the costs of records but never the price of the car', async () => {
    const html = await sharedHistory({ withCosts: true });

    expect(html).toContain('$80.00');
    expect(html).not.toContain('12,345');
  });
});
