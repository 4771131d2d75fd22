/// <reference types="node" />
import { appendFile, copyFile, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const ICON_PATH = 'assets/notification-icon.png';
/** react-native-notifications looks the icon up by this name. */
const ICON_RESOURCE_NAME = 'notification_icon';

/** The pod defines no Swift module, so Swift reaches it through the bridging header. */
const HEADER_IMPORT = '#import "RNNotifications.h"';

const LAUNCH_ANCHOR = '    let delegate = ReactNativeDelegate()\n';
const LAUNCH_CALL = '    RNNotifications.startMonitorNotifications()\n';

const METHODS_ANCHOR = '  // Linking API\n';
const REGISTRATION_METHODS = `  public override func application(
    _ application: UIApplication,
    didRegisterForRemoteNotificationsWithDeviceToken deviceToken: Data
  ) {
    RNNotifications.didRegisterForRemoteNotifications(withDeviceToken: deviceToken)
    super.application(application, didRegisterForRemoteNotificationsWithDeviceToken: deviceToken)
  }

  public override func application(
    _ application: UIApplication,
    didFailToRegisterForRemoteNotificationsWithError error: Error
  ) {
    RNNotifications.didFailToRegisterForRemoteNotificationsWithError(error)
    super.application(application, didFailToRegisterForRemoteNotificationsWithError: error)
  }

`;

function insertOnce(source: string, anchor: string, code: string): string {
  if (source.includes(code)) return source;
  if (!source.includes(anchor)) {
    throw new Error(`AppDelegate.swift does not contain the anchor ${JSON.stringify(anchor)}`);
  }
  return source.replace(anchor, code + anchor);
}

const withAppDelegateCalls: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const withLaunchCall = insertOnce(mod.modResults.contents, LAUNCH_ANCHOR, LAUNCH_CALL);
    mod.modResults.contents = insertOnce(withLaunchCall, METHODS_ANCHOR, REGISTRATION_METHODS);
    return mod;
  });

const withBridgingHeaderImport: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const sourceRoot = IOSConfig.Paths.getSourceRoot(mod.modRequest.projectRoot);
      const headerPath = path.join(sourceRoot, `${path.basename(sourceRoot)}-Bridging-Header.h`);
      const header = await readFile(headerPath, 'utf8');
      if (!header.includes(HEADER_IMPORT)) await appendFile(headerPath, `\n${HEADER_IMPORT}\n`);
      return mod;
    },
  ]);

/** Xcode changes `development` to `production` when it signs the app for distribution. */
const withPushEntitlements: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['aps-environment'] = 'development';
    mod.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return mod;
  });

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Permissions.ensurePermission(
      mod.modResults,
      'android.permission.POST_NOTIFICATIONS',
    );
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      'com.google.firebase.messaging.default_notification_icon',
      `@drawable/${ICON_RESOURCE_NAME}`,
      'resource',
    );
    return mod;
  });

const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const directory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(directory, { recursive: true });
      await copyFile(
        path.join(projectRoot, ICON_PATH),
        path.join(directory, `${ICON_RESOURCE_NAME}.png`),
      );
      return mod;
    },
  ]);

/** The native set-up of react-native-notifications, which has no config plugin of its own. */
const withPushNotifications: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAppDelegateCalls,
    withBridgingHeaderImport,
    withPushEntitlements,
    withManifestEntries,
    withNotificationIcon,
  ]);

export default withPushNotifications;
