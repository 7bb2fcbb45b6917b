import { screen } from '@testing-library/react-native';
import { aFillUp, anotherVehicle, aVehicle, full, partial, weekly } from '@test/builders';
import { choose, openTab, openVehicle, tap, tapInTurn } from '@test/driver';
import { fakeNetwork } from '@test/fakeNetwork';
import { renderApp } from '@test/renderApp';

type Setup = Parameters<typeof renderApp>[0];

async function openStats(setup: Setup) {
  await renderApp({ plan: 'paid', ...setup });
  await openVehicle();
  await openTab('Stats');
}

async function openAllTime(setup: Setup) {
  await renderApp({ plan: 'paid', ...setup });
  await tap('Analytics');
  await choose('All time');
}

it('explains an empty Stats tab', async () => {
  await openStats({});

  expect(screen.getByText('Nothing to chart yet')).toBeOnTheScreen();
});

it.each([
  ['one fill-up', [full(1000)]],
  ['only partial fills', [partial(1000, 10), partial(1200, 10)]],
])('draws no economy and no NaN for %s', async (_, fillUps) => {
  await openAllTime({ fillUps: weekly(...fillUps) });

  expect(screen.getByText(/Economy appears after two full tanks/)).toBeOnTheScreen();
  expect(screen.queryByText(/NaN|Infinity|∞/)).not.toBeOnTheScreen();
});

it('gives a chart a spoken summary', async () => {
  await openAllTime({ fillUps: weekly(full(1000), full(1500, 40), full(2000, 35)) });

  expect(
    screen.getByRole('img', { name: 'Economy from 8.0 L/100 km to 7.0 L/100 km, averaging 7.5 L/100 km.' }),
  ).toBeOnTheScreen();
});

it('shows paid cards locked to a free driver', async () => {
  await openStats({ plan: 'free', fillUps: [aFillUp()] });

  await tap('Unusual fill-ups, needs Brimlog Plus');

  expect(screen.getByRole('heading', { name: 'Advanced analytics' })).toBeOnTheScreen();
});

it('opens the fill-up behind an anomaly', async () => {
  await openAllTime({ fillUps: weekly(full(1000), full(1500), full(2000), full(2500), full(3000, 52)) });

  await tap(/Used 30% more fuel than usual/);

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('52');
});

describe('a car in km and dollars beside one in miles and euros', () => {
  const van = anotherVehicle({ distanceUnit: 'mi', currency: 'EUR' });
  const ofVan = { vehicleId: van.id, totalCost: 1000 };
  const garage = {
    vehicles: [aVehicle(), van],
    fillUps: [...weekly(full(1000), full(1500, 40)), ...weekly(full(1000, 40, ofVan), full(1400, 40, ofVan))],
  };

  it('is compared in one unit', async () => {
    await openAllTime(garage);

    expect(screen.getByRole('img', { name: 'Civic: 8.0 L/100 km' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Van: 10.0 L/100 km' })).toBeOnTheScreen();
  });

  it('is summed one currency at a time', async () => {
    await openAllTime(garage);
    expect(screen.getByText('$120.00 over 500 km')).toBeOnTheScreen();

    await choose('EUR');

    expect(screen.getByText('€20.00 over 248.5 mi')).toBeOnTheScreen();
  });

  it('has no US price line in euros', async () => {
    await openAllTime(garage);
    expect(screen.getByText('Price against the US average')).toBeOnTheScreen();

    await choose('EUR');

    expect(screen.queryByText('Price against the US average')).not.toBeOnTheScreen();
  });
});

describe('the map', () => {
  const atCostco = { stationName: 'Costco', lat: 39.78, lng: -105.08 };
  const fillUps = weekly(
    full(1000, 40, atCostco),
    full(1500, 40, atCostco),
    full(2000, 40, { lat: 39.77, lng: -105.07 }),
    full(2500, 40, { lat: 48, lng: 2 }),
  );

  it('zooms into a cluster, then lists the fill-ups of one place', async () => {
    await openAllTime({ fillUps });

    await tapInTurn('Open map', '3 fill-ups', '2 fill-ups');

    expect(screen.getAllByRole('button', { name: /Costco/ })).toHaveLength(2);
  });

  it.each([
    ['a key', { ClusterMap: null }, /built without Google Maps/],
    ['a network', { network: fakeNetwork({ isOnline: false }) }, /cannot be reached/],
  ])('lists the places without %s, and says why', async (_, services, reason) => {
    await openAllTime({ fillUps, services });

    await tap('Open map');

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Costco. 2 fill-ups' })).toBeOnTheScreen();
  });
});
