import type { FillUp, VehicleRecord } from '@/domain/log/entities';
import { logbookOf } from '@/domain/log/logbook';
import { addToDay, localMoment } from '@/domain/time/calendar';
import { aRecord, aVehicle, full, weekly } from '@test/builders';
import { upcomingAlerts } from '../alerts';
import { dueItems } from '../dueItems';
import { nextDueAfter } from '../followUp';

const TODAY = '2024-02-01';

function itemsFor(records: Partial<VehicleRecord>[], fillUps: FillUp[] = []) {
  const dated = records.map((fields) => aRecord({ at: '2023-12-01', ...fields }));
  return dueItems([logbookOf(aVehicle(), fillUps, dated)], TODAY);
}

describe('an item', () => {
  const oilChange = { category: 'Oil change', nextDueDate: '2024-06-01' };

  it('is closed by a later record of the same type and category', () => {
    expect(itemsFor([oilChange, { at: '2024-01-10', category: 'oil change' }])).toEqual([]);
  });

  it('stays open after a later record of another category', () => {
    expect(itemsFor([oilChange, { at: '2024-01-10', category: 'Brakes' }])).toHaveLength(1);
  });

  it('is closed by its renewal on the same day', () => {
    expect(itemsFor([{ expiresOn: '2025-02-10' }, { expiresOn: '2024-02-10' }])).toMatchObject([
      { dueOn: '2025-02-10' },
    ]);
  });

  it.each([
    [{ nextDueDate: '2024-01-31' }, 'overdue'],
    [{ nextDueDate: '2024-03-02' }, 'soon'],
    [{ nextDueDate: '2024-03-03' }, 'later'],
    [{ nextDueOdometerKm: 1800 }, 'soon'],
    [{ nextDueOdometerKm: 1801 }, 'later'],
    [{ nextDueOdometerKm: 999, nextDueDate: '2025-01-01' }, 'overdue'],
  ])('with %j at 1000 km is %s', (record, urgency) => {
    expect(itemsFor([record], weekly(full(1000)))).toMatchObject([{ urgency }]);
  });

  it('forecasts a date for an odometer target from recent driving', () => {
    const hundredADay = weekly(full(1000), full(1700), full(2400));

    expect(itemsFor([{ nextDueOdometerKm: 5400 }], hundredADay)).toMatchObject([{ forecastOn: '2024-02-14' }]);
  });
});

describe('the next one', () => {
  it('counts a service from when it was done', () => {
    const service = aRecord({ at: '2023-07-20', odometerKm: 1200, nextDueDate: '2024-01-20', nextDueOdometerKm: 6200 });

    expect(nextDueAfter(service, { at: '2024-02-06', odometerKm: 6540 }, [])).toMatchObject({
      nextDueDate: '2024-08-06',
      nextDueOdometerKm: 11_540,
    });
  });

  it.each(['2023-11-03', '2023-10-08', '2024-09-20'])('counts a renewal from the old expiry, logged on %s', (at) => {
    const policy = aRecord({ type: 'insurance', at, expiresOn: '2024-11-03' });

    expect(nextDueAfter(policy, { at: '2024-10-08', odometerKm: null }, []).expiresOn).toBe('2025-11-03');
  });

  it('takes the term from the two last expiries', () => {
    const first = aRecord({ at: '2024-01-01', expiresOn: '2024-04-01' });
    const second = aRecord({ at: '2024-03-20', expiresOn: '2024-07-01' });

    expect(nextDueAfter(second, { at: '2024-06-25', odometerKm: null }, [first, second]).expiresOn).toBe('2024-10-01');
  });
});

it('schedules only the 64 soonest alerts', () => {
  const records = Array.from({ length: 50 }, (_, index) => ({
    category: `Job ${index}`,
    nextDueDate: addToDay(TODAY, 500 - 10 * index, 'day'),
  }));

  const alerts = upcomingAlerts(itemsFor(records), localMoment(TODAY));

  expect(alerts).toHaveLength(64);
  expect(alerts[0]?.moment).toEqual(localMoment('2024-02-04T09:00'));
});
