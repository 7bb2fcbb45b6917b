import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { type DueAlert, upcomingAlerts } from '@/domain/due/alerts';
import { type DueItem, dueItems } from '@/domain/due/dueItems';
import { today } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { recordName } from '@/i18n/dueText';
import type { Reminder } from '@/services/reminders/reminders';
import { systemSettingsActions } from '@/services/systemSettings';
import { showToast } from '@/store/toast';
import { useApp } from './useApp';
import { useForeground } from './useForeground';
import { useGarage } from './useGarage';
import { useLogbooks } from './useLogbook';

/** Every open due item in the garage, most urgent first. Undefined until the logs have been read. */
export function useDueItems(): DueItem[] | undefined {
  const { data } = useLogbooks(useGarage().filter((vehicle) => vehicle.status === 'active'));
  return data && dueItems(data, today());
}

const PERMISSION = { queryKey: ['notificationPermission'] };

/** Null where there are no notifications to allow. */
function useNotificationPermission() {
  const { reminders } = useApp();
  return useQuery({ ...PERMISSION, queryFn: () => reminders?.isAllowed() ?? null });
}

export function useAreRemindersOff(): boolean {
  return useNotificationPermission().data === false;
}

function toReminder({ item, daysAhead, moment }: DueAlert): Reminder {
  const name = recordName(item.record);
  return {
    at: moment.getTime(),
    vehicleId: item.vehicle.id,
    title: item.vehicle.name,
    body: t(item.expectedOn === item.dueOn ? 'due.inDays' : 'due.forecastInDays', { name, count: daysAhead }),
  };
}

/** Keeps the phone's scheduled notifications equal to what the log says is due. */
export function useScheduledReminders(): void {
  const { reminders } = useApp();
  const items = useDueItems();
  const permission = useNotificationPermission();
  // The scope runs one replacement at a time.
  const { mutate } = useMutation({
    scope: { id: 'reminders' },
    mutationFn: async (all: Reminder[]) => reminders?.replaceAll(all),
  });
  useForeground(permission.refetch);

  const wanted = items && permission.data ? upcomingAlerts(items, new Date()).map(toReminder) : null;
  const schedule = useEffectEvent(() => wanted && mutate(wanted));
  const contents = JSON.stringify(wanted);
  useEffect(() => {
    schedule();
  }, [contents]);
}

/** Asks for notifications at the first due item, and after a refusal offers the system's settings. */
export function useAskForReminders() {
  const { reminders } = useApp();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      if (!reminders || (await reminders.requestPermission())) return;
      showToast(t('due.notificationsOff'), ...systemSettingsActions());
    },
    onSuccess: () => queryClient.refetchQueries(PERMISSION),
  }).mutate;
}
