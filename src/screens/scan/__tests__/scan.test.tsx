import { screen, waitFor } from '@testing-library/react-native';
import type { Services } from '@/services/services';
import { enter, tap, tapInTurn } from '@test/driver';
import type { Plan } from '@test/fakeBilling';
import { fakePhotos } from '@test/fakePump';
import { renderApp } from '@test/renderApp';

async function openScan(services: Partial<Services> = {}, plan: Plan = 'paid') {
  await renderApp({ plan, services });
  await tapInTurn('Add fill-up to Civic', 'Scan');
}

it('opens Upgrade for a free driver', async () => {
  await openScan({}, 'free');

  expect(screen.getByRole('heading', { name: 'Receipt scanning (beta)' })).toBeOnTheScreen();
});

it('links to the system’s settings when the camera is denied', async () => {
  await openScan({ photos: fakePhotos({ isCameraAllowed: false }) });

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('marks the one field that was read with low confidence', async () => {
  await openScan();

  await tap('Choose a photo');

  expect(screen.getAllByText('Low confidence: check')).toHaveLength(1);
});

it('hands a corrected field to the editor', async () => {
  await openScan();
  await tap('Choose a photo');

  await enter({ Station: 'Shell' });
  await tap('Use values');

  expect(screen.getByLabelText('Station')).toHaveDisplayValue('Shell');
});

it('lands a failed read on the same form, with advice', async () => {
  await openScan({ textReader: { read: () => Promise.reject(new Error('blurred')) } });

  await tap('Choose a photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('');
});

it('deletes our copy of the photo afterwards', async () => {
  const photos = fakePhotos();
  await openScan({ photos });

  await tapInTurn('Choose a photo', 'Use values');

  await waitFor(() => expect(photos.discarded).toEqual(['file:///receipt.jpg']));
});
