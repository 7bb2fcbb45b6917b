import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { anotherVehicle, aVehicle } from '@test/builders';
import { enter, tap, tapInTurn } from '@test/driver';
import { csv } from '@test/importing';
import { renderApp } from '@test/renderApp';

// The side pane lets a driver start something new on top of a screen that is still open.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 1280 } }));

it('hands a scan only to the editor that asked for it', async () => {
  await renderApp({ plan: 'paid', vehicles: [aVehicle(), anotherVehicle()] });
  await tap('Add fill-up to Civic');
  await enter({ Quantity: '9' });

  await tapInTurn('Add fill-up to Van', 'Scan', 'Choose a photo', 'Use values', 'Save fill-up', 'Back');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('9');
});

it('keeps a fill-up that was logged on an imported vehicle before the import is undone', async () => {
  const { files, stored } = await renderApp({ vehicles: [] });
  files.shared.push({ name: 'log.csv', text: csv('Date,Liters', '2024-01-01,40') });
  await tapInTurn('Import from another app', 'Choose files', 'Import', 'Add fill-up to Imported vehicle');
  await enter({ Quantity: '9', Total: '15' });

  await tapInTurn('Save fill-up', 'Back', 'Undo import');

  expect(await stored.logbooks()).toMatchObject([{ history: { entries: [{ fillUp: { liters: 9 } }] } }]);
});
