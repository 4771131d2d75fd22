import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { TrackDrawing } from './components/map/TrackDrawing';
import { endSession, startSession } from './lib/auth/session';
import { createProviders } from './testing/createProviders';
import { createSampleClient } from './testing/createSampleClient';

// With a cold cache, the first render has Babel compile every route and its imports.
jest.setTimeout(120_000);

// The editor runs in a web view, and the sortable layout needs measured views.
jest.mock('./components/editor/CodeEditor', () => 'CodeEditor');
jest.mock('react-native-sortables', () => ({ Flex: 'Flex', Handle: 'Handle' }));

function renderApp(initialUrl, launchPush) {
  const pushGateway = {
    platform: 'ios',
    hasPermission: () => Promise.resolve(false),
    onTokenChange: () => () => {},
    onReceive(handler) {
      if (launchPush) handler(launchPush);
      return () => {};
    },
  };
  const services = {
    serverUrl: 'https://tinwire.example',
    pushGateway,
    flasher: null,
    TrackMap: TrackDrawing,
  };
  return renderRouter('./app', {
    initialUrl,
    wrapper: createProviders({ client: createSampleClient(), services }),
  });
}

/** A browser draws such strings, and a phone reports an error for each. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

beforeEach(() => startSession({ isNewSession: false }));

test('a launch without a session shows the sign-in screen', async () => {
  endSession('requested');
  renderApp('/');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a launch by a tapped push opens the dashboard of its board', async () => {
  const app = renderApp('/', { deviceId: 'device', wasTapped: true });

  await screen.findByRole('tab', { name: 'Dashboard' });
  expect(app.getPathname()).toBe('/devices/device');
});

test.each([
  ['/', 'Greenhouse'],
  ['/onboarding', 'https://tinwire.example/flash'],
  ['/assistant', 'Explain'],
  ['/reference', 'every'],
  ['/reference/bme280', 'Wiring'],
  ['/alerts', 'Mute'],
  ['/settings', 'maker@example.com'],
  ['/settings/time-zone', 'UTC+1'],
  ['/devices/device', 'Pump'],
  ['/devices/device/chart?variable=temp', 'Average'],
  ['/devices/device/map?variable=position', 'Distance'],
  ['/devices/device/editor', 'Send to board'],
  ['/devices/device/new-script', 'New script'],
  ['/devices/device/versions', /Today/],
  ['/devices/device/versions/version', /^Restore/],
  ['/devices/device/terminal', 'Watering'],
  ['/devices/device/files', 'log.txt'],
  ['/devices/device/settings', 'AA:BB:CC:DD:EE:FF'],
])('%s renders, with all its strings inside Text', async (url, expectedText) => {
  renderApp(url);

  await screen.findByText(expectedText, { includeHiddenElements: true });
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
});
