import { screen } from '@testing-library/react-native';
import { localTimestamp } from '@/domain/time/calendar';
import { choose, tap, tapInTurn } from '@test/driver';
import { csv } from '@test/importing';
import { renderApp } from '@test/renderApp';

const SHEET = csv('Date,Odometer,Liters,Total', '2024-01-01,1000,40,60', '2024-01-08,1500,lots,45');

async function openPreview(text: string) {
  const app = await renderApp();
  app.files.shared.push({ name: 'log.csv', text });
  await tapInTurn('Settings', 'Import and export', 'Choose files');
  await screen.findByRole('button', { name: 'Import' });
  return app;
}

it('previews totals and errors before storing anything', async () => {
  const { stored } = await openPreview(SHEET);

  expect(screen.getByText('40.0 L · $60.00')).toBeOnTheScreen();
  expect(screen.getByText('Line 3 of log.csv')).toBeOnTheScreen();
  expect(await stored.fillUps()).toEqual([]);
});

it('takes an import back on Undo', async () => {
  const { stored } = await openPreview(SHEET);

  await tapInTurn('Import', 'Undo import');

  expect(await stored.fillUps()).toEqual([]);
});

it('imports into a new vehicle on the free tier too', async () => {
  const { stored } = await openPreview(SHEET);

  await tap('Import into: Civic');
  await choose('A new vehicle');
  await tap('Import');

  expect(await stored.vehicles()).toMatchObject([{ name: 'Civic' }, { name: 'Imported vehicle' }]);
});

it('takes a new vehicle back on Undo too', async () => {
  const { stored } = await openPreview(SHEET);
  await tap('Import into: Civic');
  await choose('A new vehicle');

  await tapInTurn('Import', 'Undo import');

  expect(await stored.vehicles()).toMatchObject([{ name: 'Civic' }]);
});

it('waits for an answer about ambiguous dates', async () => {
  const { stored } = await openPreview(csv('Date,Liters', '03/04/2024,40'));

  await tap('Import');
  expect(screen.getByText('Answer the question about the file first.')).toBeOnTheScreen();
  await tapInTurn('Month first', 'Import');

  expect(await stored.fillUps()).toMatchObject([{ at: localTimestamp('2024-03-04T12:00') }]);
});

it('reads a column as the driver says', async () => {
  const { stored } = await openPreview(csv('Date,Juice', '2024-01-01,40'));

  await tap('Juice: Left out');
  await choose('Quantity');
  await tap('Import');

  expect(await stored.fillUps()).toMatchObject([{ liters: 40 }]);
});
