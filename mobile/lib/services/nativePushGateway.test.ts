import { DeviceEventEmitter, NativeModules } from 'react-native';

const DEVICE_ID = '0b5c3f0e-7a55-4a0c-9d0a-1f2e3d4c5b6a';

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeModule = {
  requestPermissions: jest.fn(),
  isRegisteredForRemoteNotifications: jest.fn(),
  getInitialNotification: jest.fn(),
  finishHandlingAction: jest.fn(),
  finishPresentingNotification: jest.fn(),
};
NativeModules.RNBridgeModule = nativeModule;
NativeModules.RNEventEmitter = { addListener() {}, removeListeners() {} };
const { createNativePushGateway } = jest.requireActual('./nativePushGateway');

let gateway;

beforeEach(() => {
  nativeModule.getInitialNotification.mockResolvedValue(undefined);
  gateway = createNativePushGateway();
});
afterEach(() => DeviceEventEmitter.removeAllListeners());

function answerRegistration(eventName, event?) {
  nativeModule.requestPermissions.mockImplementation(() =>
    DeviceEventEmitter.emit(eventName, event),
  );
}

async function collectPushes() {
  const pushes = [];
  gateway.onReceive((push) => pushes.push(push));
  await new Promise(setImmediate);
  return pushes;
}

test('returns the token that the push service issues', async () => {
  answerRegistration('remoteNotificationsRegistered', { deviceToken: 'abc123' });

  await expect(gateway.getToken()).resolves.toBe('abc123');
});

test('names the cause of a failed registration', async () => {
  answerRegistration('remoteNotificationsRegistrationFailed', { localizedDescription: 'offline' });

  await expect(gateway.getToken()).rejects.toThrow('offline');
});

test('reports a declined permission', async () => {
  answerRegistration('remoteNotificationsRegistrationDenied');
  nativeModule.isRegisteredForRemoteNotifications.mockResolvedValue(false);

  await expect(gateway.requestPermission()).resolves.toBe(false);
});

test('reports a changed token', () => {
  const handler = jest.fn();
  gateway.onTokenChange(handler);

  DeviceEventEmitter.emit('remoteNotificationsRegistered', { deviceToken: 'renewed' });

  expect(handler).toHaveBeenCalledWith('renewed');
});

test('reports a tapped push', async () => {
  const pushes = await collectPushes();

  DeviceEventEmitter.emit('notificationOpened', { notification: { deviceId: DEVICE_ID } });

  expect(pushes).toEqual([{ deviceId: DEVICE_ID, wasTapped: true }]);
});

test('reports the push that launched the app to the first handler only', async () => {
  nativeModule.getInitialNotification.mockResolvedValue({ deviceId: DEVICE_ID });

  expect(await collectPushes()).toEqual([{ deviceId: DEVICE_ID, wasTapped: true }]);
  expect(await collectPushes()).toEqual([]);
});

test('ignores a notification that names no board', async () => {
  const pushes = await collectPushes();

  DeviceEventEmitter.emit('notificationOpened', { notification: { deviceId: '../settings' } });

  expect(pushes).toEqual([]);
});
