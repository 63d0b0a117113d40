// Local notifications only. The library registers for push only once a push token has been asked for.
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  IosAuthorizationStatus,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createLanguage } from '../language/language';
import type { AlertPermission, AlertScheduler } from './AlertScheduler';

const CHANNEL = 'prayer-times';
const MOST_PENDING_ON_IOS = 64;
/** iOS throws if an alert's time has passed when the call reaches it. */
const SHORTEST_NOTICE_MS = 1000;

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL, {
    name: createLanguage('arabic').t('prayer.alerts.channel'),
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

function permissionOf({ status, granted, canAskAgain, ios }: NotificationPermissionsStatus): AlertPermission {
  if (status === 'granted' || ios?.status === IosAuthorizationStatus.PROVISIONAL) return 'granted';
  // Android 13 says "denied" before it has ever asked. It says "granted" too if asking would not help.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const alertScheduler: AlertScheduler = {
  async schedule(alerts) {
    // Without a handler, an alert that fires while the app is open is dropped.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await createChannel();
    for (const { id, title, body, fireAt } of Platform.OS === 'ios'
      ? alerts.slice(0, MOST_PENDING_ON_IOS)
      : alerts) {
      const date = Date.parse(fireAt);
      if (date - Date.now() < SHORTEST_NOTICE_MS) continue;
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
      });
    }
  },

  cancelAll: () => cancelAllScheduledNotificationsAsync(),

  getPermission: async () => permissionOf(await getPermissionsAsync()),

  async requestPermission() {
    // Android shows its question only once a channel exists.
    await createChannel();
    const answer = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return permissionOf(answer) === 'granted' ? 'granted' : 'denied';
  },
};
