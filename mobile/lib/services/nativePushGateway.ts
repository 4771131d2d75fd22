import { ALERT_CHANNEL_ID, idSchema } from '@tinwire/protocol';
import { t } from 'i18next';
import { PermissionsAndroid, Platform } from 'react-native';
import { Notifications, type Notification } from 'react-native-notifications';
import { z } from 'zod';
import type { PushGateway } from './pushGateway';

/** An Android build without google-services.json never answers a registration. */
const REGISTRATION_TIMEOUT_MS = 30_000;
/** NotificationManager.IMPORTANCE_HIGH: a sound and a banner. */
const HIGH_IMPORTANCE = 4;

const payloadSchema = z.object({ deviceId: idSchema });

/** On iOS this also shows the permission dialog, and fails when the user declines. */
function registerForPush(): Promise<string> {
  const events = Notifications.events();
  const subscriptions: { remove(): void }[] = [];
  const registration = new Promise<string>((resolve, reject) => {
    const fail = (reason: string) => reject(new Error(`Push registration failed: ${reason}`));
    const timer = setTimeout(() => fail('timeout'), REGISTRATION_TIMEOUT_MS);
    subscriptions.push(
      { remove: () => clearTimeout(timer) },
      events.registerRemoteNotificationsRegistered(({ deviceToken }) => resolve(deviceToken)),
      events.registerRemoteNotificationsRegistrationFailed((error) =>
        fail(error.localizedDescription),
      ),
      events.registerRemoteNotificationsRegistrationDenied(() => fail('permission denied')),
    );
    Notifications.registerRemoteNotifications();
  });
  return registration.finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export function createNativePushGateway(): PushGateway {
  let hasReportedLaunchPush = false;

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',

    hasPermission: () => Notifications.isRegisteredForRemoteNotifications(),

    async requestPermission() {
      // Whatever the outcome of the dialog, the system's setting is the answer.
      await Promise.allSettled([
        Platform.OS === 'ios'
          ? registerForPush()
          : PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS'),
      ]);
      return Notifications.isRegisteredForRemoteNotifications();
    },

    getToken() {
      Notifications.setNotificationChannel({
        channelId: ALERT_CHANNEL_ID,
        name: t('tabs.alerts'),
        importance: HIGH_IMPORTANCE,
        enableVibration: true,
      });
      return registerForPush();
    },

    onTokenChange(handler) {
      const subscription = Notifications.events().registerRemoteNotificationsRegistered(
        ({ deviceToken }) => handler(deviceToken),
      );
      return () => subscription.remove();
    },

    onReceive(handler) {
      function reportPush(notification: Notification | undefined, wasTapped: boolean): void {
        const payload = payloadSchema.safeParse(notification?.payload).data;
        if (payload) handler({ ...payload, wasTapped });
      }

      if (!hasReportedLaunchPush) {
        hasReportedLaunchPush = true;
        void Notifications.getInitialNotification().then((push) => reportPush(push, true));
      }
      const events = Notifications.events();
      const subscriptions = [
        events.registerNotificationOpened((notification, complete) => {
          reportPush(notification, true);
          complete();
        }),
        // The open app shows the alert itself, so the system only plays the sound.
        events.registerNotificationReceivedForeground((notification, complete) => {
          reportPush(notification, false);
          complete({ alert: false, sound: true, badge: false });
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
