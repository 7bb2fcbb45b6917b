import * as Notifications from 'expo-notifications';
import { t } from '@/i18n';
import type { Reminders } from './reminders';

const CHANNEL = 'due';

export function localNotifications(): Reminders {
  // Without a handler, a reminder that falls while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  function createChannel() {
    return Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('due.channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }

  return {
    isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async replaceAll(reminders) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (reminders.length > 0) await createChannel();
      for (const { at, vehicleId, title, body } of reminders) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body, data: { vehicleId } },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
        });
      }
    },

    onOpened(listener) {
      function report(response: Notifications.NotificationResponse | null) {
        const vehicleId = response?.notification.request.content.data?.vehicleId;
        if (typeof vehicleId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(vehicleId);
      }
      report(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
