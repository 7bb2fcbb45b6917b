import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

// What a driver does, found by role and label as a screen reader would find it.

type Name = string | RegExp;

export function letTimePass(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets the work that a touch started finish: SQLite here answers without leaving the event loop. */
async function touch(gesture: () => void) {
  await act(async () => gesture());
  await letTimePass(100);
}

export async function tap(name: Name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await touch(() => fireEvent.press(control));
}

export async function tapInTurn(...names: Name[]) {
  for (const name of names) await tap(name);
}

export function choose(name: Name) {
  return tap(name, 'radio');
}

export function openTab(name: Name) {
  return tap(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export function flip(name: Name) {
  return tap(name, 'switch');
}

/** Types into each field, named by its label, in turn. */
export async function enter(texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) {
    const field = await screen.findByLabelText(label);
    await touch(() => fireEvent.changeText(field, text));
  }
}

export function waitUntilGone(text: Name) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export function openVehicle(name = 'Civic') {
  return tap(new RegExp(`^${name}, odometer`));
}

/** From the Fuel tab and back to it. */
export async function logFillUp(odometer: string, quantity: string, { isPartial = false } = {}) {
  await tap('Add fill-up');
  await enter({ Odometer: odometer, Quantity: quantity, Total: '60' });
  if (isPartial) await flip('Filled tank');
  await tap('Save fill-up');
}
