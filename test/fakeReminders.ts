import type { Reminder, Reminders } from '@/services/reminders/reminders';

export function fakeReminders({ isAllowed = true } = {}) {
  let scheduled: Reminder[] = [];
  let onOpened: ((vehicleId: string) => void) | undefined;

  const reminders: Reminders = {
    isAllowed: async () => isAllowed,
    requestPermission: async () => (isAllowed = true),
    async replaceAll(all) {
      scheduled = all;
    },
    onOpened(listener) {
      onOpened = listener;
      return () => (onOpened = undefined);
    },
  };
  return { ...reminders, scheduled: () => scheduled, open: (vehicleId: string) => onOpened?.(vehicleId) };
}
