import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '..');
const MODULES_DIRECTORY = path.join(APP_DIRECTORY, '../node_modules');

// A copy of the project, so that the test leaves a developer's native directories alone.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'tinwire-prebuild-'));

function runPrebuild(...options) {
  const expoPath = path.join(MODULES_DIRECTORY, 'expo/bin/cli');
  execFileSync(process.execPath, [expoPath, 'prebuild', '--no-install', ...options], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1' },
    stdio: 'pipe',
  });
}

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'));
  runPrebuild();
  // The second run changes the files of the first, which shows that nothing is inserted twice.
  runPrebuild('--no-clean');
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('makes each call to the library once in the AppDelegate', () => {
  expect(readGeneratedFile('ios/Tinwire/AppDelegate.swift').match(/RNNotifications\.\w+/g)).toEqual(
    [
      'RNNotifications.startMonitorNotifications',
      'RNNotifications.didRegisterForRemoteNotifications',
      'RNNotifications.didFailToRegisterForRemoteNotificationsWithError',
    ],
  );
});

test('imports the library once in the bridging header', () => {
  const header = readGeneratedFile('ios/Tinwire/Tinwire-Bridging-Header.h');

  expect(header.match(/^#import "RNNotifications.h"$/gm)).toHaveLength(1);
});

test('adds the APNs entitlement', () => {
  expect(readGeneratedFile('ios/Tinwire/Tinwire.entitlements')).toContain('aps-environment');
});

test('declares the Android notification permission', () => {
  expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
    '<uses-permission android:name="android.permission.POST_NOTIFICATIONS"/>',
  );
});

test('adds the Android notification icon', () => {
  const iconPath = 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png';

  expect(existsSync(path.join(projectDirectory, iconPath))).toBe(true);
});
