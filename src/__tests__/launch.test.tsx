import { render, screen } from '@testing-library/react-native';
import { CrashGuard } from '@/components/CrashGuard';
import { logFillUp, openVehicle, tap } from '@test/driver';
import { renderApp } from '@test/renderApp';
import { emptyDatabase } from '@test/sqlite';

it('finds the log as it was after a restart', async () => {
  const app = await renderApp();
  await openVehicle();
  await logFillUp('1000', '40');

  await app.restart();

  expect(await screen.findByRole('button', { name: /Civic, odometer 1,000 km/ })).toBeOnTheScreen();
});

it('offers another try when the database does not open', async () => {
  const openDatabase = jest.fn(emptyDatabase).mockRejectedValueOnce(new Error('locked'));
  await renderApp({ services: { openDatabase } });

  await tap('Try again');

  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
});

it('shows a way back in when a screen fails to draw', () => {
  const logging = jest.spyOn(console, 'error').mockImplementation();
  function Broken(): never {
    throw new Error('broken');
  }

  render(
    <CrashGuard>
      <Broken />
    </CrashGuard>,
  );

  expect(screen.getByRole('button', { name: /Reopen Brimlog/i })).toBeOnTheScreen();
  logging.mockRestore();
});
