import { fireEvent, screen } from '@testing-library/react-native';
import { tap } from '@test/driver';
import { renderApp } from '@test/renderApp';

async function spinWheelToMarch() {
  await renderApp();
  await tap('Add fill-up to Civic');
  await tap(/^Date and time/);
  const timestamp = new Date(2024, 2, 9, 8, 15).getTime();
  const wheel = screen.getByLabelText('Choose a date');
  fireEvent(wheel, 'change', { nativeEvent: { timestamp } });
}

it('takes the wheel’s date at Done', async () => {
  await spinWheelToMarch();

  await tap('Done');

  expect(screen.getByText(/Mar 9, 2024, 8:15/)).toBeOnTheScreen();
});

it('leaves the date alone at Cancel', async () => {
  await spinWheelToMarch();

  await tap('Cancel');

  expect(screen.getByText(/^Today/)).toBeOnTheScreen();
});
