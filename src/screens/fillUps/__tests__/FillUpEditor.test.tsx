import { act, fireEvent, screen } from '@testing-library/react-native';
import { aFillUp, aVehicle, full, weekly } from '@test/builders';
import { choose, enter, openVehicle, tap } from '@test/driver';
import { renderApp } from '@test/renderApp';

async function openNewFillUp(setup?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(setup);
  await tap('Add fill-up to Civic');
  return app;
}

describe('a new fill-up', () => {
  it('opens with the odometer focused and empty', async () => {
    await openNewFillUp({ fillUps: [aFillUp()] });

    expect(screen.getByLabelText('Odometer').props).toMatchObject({ autoFocus: true, value: '' });
  });

  it('needs only odometer, quantity, total and Save to land on the Fuel tab', async () => {
    await openNewFillUp();

    await enter({ Odometer: '1000', Quantity: '40', Total: '60' });
    await tap('Save fill-up');

    expect(await screen.findByRole('button', { name: /\$60\.00, 40\.00 L · \$1\.500 · 1,000 km/ })).toBeOnTheScreen();
  });

  it('stores one row for a double tap on Save', async () => {
    const { stored } = await openNewFillUp();
    await enter({ Quantity: '40', Total: '60' });

    const save = screen.getByRole('button', { name: 'Save fill-up' });
    await act(async () => {
      fireEvent.press(save);
      fireEvent.press(save);
    });

    expect(await stored.fillUps()).toHaveLength(1);
  });

  it('shows this tank’s economy while it is typed', async () => {
    await openNewFillUp({ fillUps: [aFillUp({ odometerKm: 1000 })] });

    await enter({ Odometer: '1500', Quantity: '40' });

    expect(await screen.findByText('This tank: 8.0 L/100 km')).toBeOnTheScreen();
  });

  it('takes a recent station and tag at a tap', async () => {
    await openNewFillUp({ fillUps: [aFillUp({ stationName: 'Costco', tags: ['work'] })] });

    await choose('Costco');
    await tap('Tags, notes, missed fill-up');
    await tap('work', 'checkbox');

    expect(screen.getByLabelText('Station')).toHaveDisplayValue('Costco');
    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('work');
  });

  it('stores gallons as liters and remembers the unit', async () => {
    const { stored } = await openNewFillUp();

    await tap('Quantity unit: Liters');
    await choose('US gallons');
    await enter({ Quantity: '10', Total: '30' });
    await tap('Save fill-up');

    expect(await stored.fillUps()).toMatchObject([{ liters: 37.85411784, quantityUnit: 'gal', pricePerUnit: 3 }]);
  });
});

describe('warnings', () => {
  it('offers "I missed a fill-up" after a long jump', async () => {
    const { stored } = await openNewFillUp({ fillUps: [aFillUp({ odometerKm: 1000 })] });
    await enter({ Odometer: '9000', Quantity: '40', Total: '60' });

    await tap('I missed a fill-up');
    await tap('Save fill-up');

    expect(await stored.fillUps()).toContainEqual(expect.objectContaining({ odometerKm: 9000, missedPrevious: true }));
  });

  it('questions more fuel than the tank holds', async () => {
    await openNewFillUp({ vehicles: [aVehicle({ tankLiters: 45 })] });

    await enter({ Quantity: '70', Total: '100' });

    expect(await screen.findByText('That is more than the tank holds (45.0 L).')).toBeOnTheScreen();
  });

  it('keeps a discounted total, with a warning', async () => {
    const { stored } = await openNewFillUp();

    await enter({ Quantity: '40', 'Price / L': '1.500', Total: '55.00' });
    expect(await screen.findByText(/Quantity × price comes to \$60\.00/)).toBeOnTheScreen();

    await tap('Save fill-up');
    expect(await stored.fillUps()).toMatchObject([{ liters: 40, pricePerUnit: 1.5, totalCost: 5500 }]);
  });
});

describe('when saving does not happen', () => {
  it('explains bad input and keeps it', async () => {
    await openNewFillUp();

    await enter({ Quantity: '900', Total: '60' });
    await tap('Save fill-up');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter between 0.1 and 500.');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('900');
  });

  it('reports a failed write and keeps the form', async () => {
    const app = await openNewFillUp();
    await enter({ Quantity: '40', Total: '60' });

    await app.refuseWrites();
    await tap('Save fill-up');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That did not work/);
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('40');
  });

  it('asks before dropping what was typed', async () => {
    await openNewFillUp();
    await enter({ Quantity: '40' });

    await tap('Back');
    await tap('Keep editing');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('40');
  });
});

describe('a saved fill-up', () => {
  it('shows a corrected reading as the last odometer', async () => {
    await renderApp({ fillUps: weekly(full(154_300), full(301_464)) });
    await openVehicle();

    await tap(/301,464 km/);
    await enter({ Odometer: '154754' });
    await tap('Save fill-up');
    await tap('Back');

    expect(await screen.findByRole('button', { name: /Civic, odometer 154,754 km/ })).toBeOnTheScreen();
  });

  it('comes back whole when its deletion is undone', async () => {
    const fillUp = aFillUp({ notes: 'Keep me' });
    const { stored } = await renderApp({ fillUps: [fillUp] });
    await openVehicle();
    await tap(/40\.00 L/);

    await tap('Delete fill-up');
    expect(await screen.findByText('No fill-ups yet')).toBeOnTheScreen();

    await tap('Undo');
    expect(await stored.fillUps()).toMatchObject([fillUp]);
  });
});
