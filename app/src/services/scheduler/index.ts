import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ReminderText, Scheduler } from './types';

const CHANNEL = 'reminders';
const { SchedulableTriggerInputTypes: Trigger } = Notifications;

/** iOS follows the wall clock by itself. Android takes an instant, which is planned anew whenever the app opens. */
function triggerAt(date: Date): Notifications.NotificationTriggerInput {
  if (Platform.OS !== 'ios') return { type: Trigger.DATE, date, channelId: CHANNEL };
  return {
    type: Trigger.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    repeats: false,
  };
}

const idOf = (keyDateId: string, fireAt: Date, { body }: ReminderText) => `${keyDateId}|${fireAt.getTime()}|${body}`;

export function createScheduler(): Scheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    idOf,
    async schedule(keyDateId, fireAt, text) {
      if (Platform.OS === 'android') {
        const importance = Notifications.AndroidImportance.HIGH;
        await Notifications.setNotificationChannelAsync(CHANNEL, { name: text.title, importance });
      }
      await Notifications.scheduleNotificationAsync({
        identifier: idOf(keyDateId, fireAt, text),
        content: { ...text, sound: true },
        trigger: triggerAt(fireAt),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    scheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async dismissExcept(keyDateIds) {
      for (const { request } of await Notifications.getPresentedNotificationsAsync())
        if (!keyDateIds.some((id) => request.identifier.startsWith(`${id}|`)))
          await Notifications.dismissNotificationAsync(request.identifier);
    },
    permission: async () => (await Notifications.getPermissionsAsync()).status,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).status,
  };
}
