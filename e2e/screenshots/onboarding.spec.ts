import {
  connectBoard,
  joinDefaultNetwork,
  plugBoard,
  removeUsbSupport,
  selectNetwork,
  submitPassword,
  unplugBoard,
} from '../pages/boardSetup';
import { getHeading, pressButton } from '../pages/common';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

/** Makes the next call of each of these Flasher methods wait for `releaseCall`. */
function holdCalls(app, methodNames) {
  return app.evaluate((names) => {
    const { flasher } = globalThis.previewUsb;
    for (const name of names) {
      flasher[name] = async (...args) => {
        delete flasher[name];
        await new Promise((release) => (globalThis.heldCall = { args, release }));
        return flasher[name](...args);
      };
    }
  }, methodNames);
}

async function releaseCall(app) {
  await app.waitForFunction('globalThis.heldCall');
  await app.evaluate('heldCall.release(); heldCall = null');
}

function failCalls(app, methodName, errorCode) {
  return app.evaluate(`void (previewUsb.flasher.${methodName} = () =>
    Promise.reject(new previewUsb.FlashError('${errorCode}')))`);
}

async function captureState(app, expectedText, state) {
  await app.getByText(expectedText).first().waitFor();
  await captureScreen(app, `onboarding-${state}`);
}

test('steps', async ({ app }) => {
  await app.goto('/onboarding');
  await captureState(app, 'Plug in your board', 'plug-in');

  await holdCalls(app, ['connect', 'detect', 'flash', 'startFirmware', 'scanNetworks']);
  await connectBoard(app);
  await captureState(app, 'Allow USB access', 'permission');
  await releaseCall(app);
  await captureState(app, 'Detecting the chip', 'detecting');
  await releaseCall(app);
  await captureState(app, 'Ready to install', 'detected');

  await pressButton(app, 'Install Tinwire');
  await app.waitForFunction('globalThis.heldCall');
  await app.evaluate('heldCall.args[1](64)');
  await captureState(app, '64%', 'flashing');
  await releaseCall(app);
  await captureState(app, 'Restarting the board', 'restarting');
  await releaseCall(app);
  await captureState(app, 'Looking for networks', 'scanning');
  await releaseCall(app);
  await captureState(app, 'Makerspace', 'networks');

  await app.route('**/devices/*', (route) => route.abort());
  await joinDefaultNetwork(app);
  await captureState(app, 'Almost there', 'waiting');
  await app.unrouteAll();
  await captureState(app, 'Your board is online', 'name');

  await app.getByLabel('Board name').fill('Balcony');
  await pressButton(app, 'Open dashboard');
  await app.waitForURL('/devices/*');
  await captureState(app, 'Uptime', 'dashboard');
});

test('Wi-Fi', async ({ app }) => {
  await app.goto('/onboarding');
  await connectBoard(app);
  await pressButton(app, 'Install Tinwire');
  await selectNetwork(app, 'Workshop');
  await captureState(app, 'Wi-Fi password', 'password');

  await holdCalls(app, ['joinNetwork']);
  await submitPassword(app, 'Soldering iron');
  await captureState(app, 'Joining', 'joining');
  await releaseCall(app);
  await captureState(app, 'Wrong password', 'wrong-password');

  await pressButton(app, 'Change');
  await selectNetwork(app, 'Café Guest');
  await captureState(app, 'cannot reach', 'server-unreachable');

  await pressButton(app, 'Change');
  await selectNetwork(app, 'Hidden network');
  await app.getByLabel('Network name').fill('Attic 5G');
  await submitPassword(app);
  await captureState(app, 'Network not found', 'network-not-found');

  await app.route('**/devices/*', (route) => route.abort());
  await app.getByLabel('Network name').fill('Attic');
  await submitPassword(app);
  await getHeading(app, 'Almost there').waitFor();
  await app.clock.setSystemTime(Date.now() + 121_000);
  await captureState(app, 'did not come online', 'online-timeout');

  await pressButton(app, 'Close');
  await captureState(app, 'Leave the set-up?', 'leave');
});

test('detection failures', async ({ app }) => {
  await app.goto('/onboarding');
  await unplugBoard(app);
  await pressButton(app, 'Connect board');
  await captureState(app, 'No board found', 'no-board');

  for (const [board, expectedText, state] of [
    [{ model: 'classic', fault: 'no-auto-boot' }, 'The chip does not answer', 'hold-boot'],
    [{ model: 'h2' }, 'This chip is not supported', 'unsupported-chip'],
    [{ fault: 'secure-boot' }, 'This chip is locked', 'locked-chip'],
    [{ fault: 'flash-disconnected' }, 'Its memory does not answer', 'flash-unreadable'],
    [{ model: 's3-n2' }, 'Not enough memory', 'flash-too-small'],
  ]) {
    await plugBoard(app, board);
    await pressButton(app, 'Try again');
    await captureState(app, expectedText, state);
  }

  await app.route('**/firmware', (route) => route.fulfill({ json: [] }));
  await pressButton(app, 'Try again');
  await captureState(app, 'No firmware for this board', 'no-firmware');

  await failCalls(app, 'connect', 'permission-denied');
  await pressButton(app, 'Try again');
  await captureState(app, 'USB access was denied', 'permission-denied');

  await failCalls(app, 'connect', 'port-busy');
  await pressButton(app, 'Try again');
  await captureState(app, 'The board is in use', 'port-busy');
});

test('flashing failures', async ({ app }) => {
  async function installAgain(board?) {
    await plugBoard(app, board);
    await pressButton(app, 'Try again');
    await pressButton(app, 'Install Tinwire');
  }

  await app.goto('/onboarding');
  await connectBoard(app, { fault: 'unplugged-mid-write' });
  await pressButton(app, 'Install Tinwire');
  await captureState(app, 'The board was unplugged', 'unplugged');

  await installAgain({ fault: 'flash-worn' });
  await captureState(app, 'Flashing failed', 'write-failed');

  await failCalls(app, 'startFirmware', 'firmware-timeout');
  await installAgain();
  await captureState(app, 'Tinwire did not start', 'firmware-timeout');

  const error = { code: 'limit-reached', message: 'The account has too many devices' };
  await app.route('**/devices', (route, request) =>
    request.method() === 'POST'
      ? route.fulfill({ status: 409, json: { error } })
      : route.continue(),
  );
  await installAgain();
  await captureState(app, 'Your account is full', 'device-limit');

  await app.route('**/firmware/*', (route) => route.fulfill({ body: 'truncated' }));
  await installAgain();
  await captureState(app, 'The download was damaged', 'download-corrupt');

  await app.route('**/firmware/*', (route) => route.abort());
  await installAgain();
  await captureState(app, 'The server did not answer', 'request-failed');
});

test('help and offline', async ({ app }) => {
  await app.goto('/onboarding');
  await pressButton(app, 'Help');
  await captureState(app, 'Try another cable', 'help');

  await app.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await app.context().setOffline(true);
  await captureState(app, 'You are offline', 'offline');
});

test('hand-over', async ({ app, account }) => {
  await removeUsbSupport(app);
  await app.goto('/onboarding');
  await captureState(app, 'Continue on a computer', 'hand-over');

  await account.request('POST', '/devices', {
    mac: 'F412FA5C7E30',
    chip: 'C6',
    flashMb: 8,
    psramMb: 0,
  });
  await captureState(app, 'Setting up', 'hand-over-found');
});
