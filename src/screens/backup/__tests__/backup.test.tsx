import { screen } from '@testing-library/react-native';
import { aFillUp } from '@test/builders';
import { tap, tapInTurn } from '@test/driver';
import { renderApp } from '@test/renderApp';
import { storeLog } from '@test/storedLog';

async function openBackup() {
  const app = await renderApp();
  await tapInTurn('Settings', 'Backup');
  return app;
}

it('shows when the last backup was made', async () => {
  await openBackup();

  await tap('Create backup');

  expect(screen.getByText(/^Today/)).toBeOnTheScreen();
});

it('says what is wrong with a file that is no backup', async () => {
  const { files } = await openBackup();
  files.shared.push({ name: 'notes.txt', text: 'hello' });

  await tap('Choose a backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/not a Brimlog backup/);
});

it('undoes a restore once', async () => {
  const { database, stored } = await openBackup();
  await tap('Create backup');
  await storeLog(database, { fillUps: [aFillUp()] });
  await tapInTurn('Choose a backup', 'Restore', 'Replace');

  await tapInTurn('Undo the last restore', 'Undo');

  expect(await stored.fillUps()).toHaveLength(1);
  expect(screen.queryByText('Undo the last restore')).not.toBeOnTheScreen();
});
