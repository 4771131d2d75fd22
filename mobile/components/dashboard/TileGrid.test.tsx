import { act, fireEvent, screen } from '@testing-library/react-native';
import { endSession, startSession } from '../../lib/auth/session';
import { useCacheUpdates } from '../../lib/socket/useCacheUpdates';
import { createTile } from '../../testing/createTile';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { TileGrid } from './TileGrid';

const mockOnTileRender = jest.fn();

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@react-native-community/slider', () => 'Slider');
// The sortable layout needs measured views. Its replacement reports each render within a tile.
jest.mock('react-native-sortables', () => {
  const { Profiler } = jest.requireActual('react');
  return {
    Handle: ({ children }) => children,
    Flex: ({ children }) =>
      children.map((tile) => (
        <Profiler key={tile.key} id={tile.key} onRender={mockOnTileRender}>
          {tile}
        </Profiler>
      )),
  };
});

const createSwitch = () =>
  createTile({ key: 'pump', type: 'bool', writable: true, lastValue: false }, { kind: 'switch' });
const createSlider = () =>
  createTile({ key: 'fan', writable: true, min: 0, max: 100 }, { kind: 'slider', step: 5 });

function Dashboard(props) {
  useCacheUpdates();
  return <TileGrid deviceId="device" {...props} />;
}

function renderGrid(tiles, activity = 'active') {
  const subscriptions = new Set();
  const socket = {
    send: jest.fn(() => true),
    subscribe(type, listener) {
      const subscription = { type, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
  renderWithProviders(<Dashboard tiles={tiles} activity={activity} />, { client: { socket } });

  function emitEvent(event) {
    act(() => {
      for (const { type, listener } of subscriptions) {
        if (type === event.type) listener({ deviceId: 'device', ts: Date.now(), ...event });
      }
    });
  }
  const getCommands = () => socket.send.mock.calls.map(([frame]) => frame);
  return { socket, emitEvent, getCommands };
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function fireSliderEvent(name, percent) {
  fireEvent(screen.UNSAFE_getByType('Slider'), name, percent * 10);
}

function slideTo(percent) {
  fireSliderEvent('slidingStart', 0);
  fireSliderEvent('slidingComplete', percent);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
  startSession({ isNewSession: false });
});

afterEach(() => {
  jest.advanceTimersByTime(30_000);
  endSession('requested');
});

describe('values', () => {
  test('with 50 tiles, one event re-renders one tile', () => {
    const tiles = Array.from({ length: 50 }, (_, index) => createTile({ key: `value${index}` }));
    const { emitEvent } = renderGrid(tiles);
    mockOnTileRender.mockClear();

    emitEvent({ type: 'variable', key: 'value7', value: 21.5 });

    expect(mockOnTileRender.mock.calls.map(([tileId]) => tileId)).toEqual(['value7']);
  });

  test('a late value does not replace a newer one', () => {
    const { emitEvent } = renderGrid([createTile()]);

    emitEvent({ type: 'variable', key: 'temp', value: 5, ts: Date.now() - 1000 });

    expect(screen.getByRole('button', { name: 'Temp, 20' })).toBeOnTheScreen();
  });

  test('a value turns stale after 60 s', () => {
    renderGrid([createTile()]);

    advanceTime(60_000);
    expect(screen.queryByText(/Stale/)).toBeNull();
    advanceTime(1000);
    expect(screen.getByText(/Stale/)).toBeOnTheScreen();
  });

  test('stale_after replaces the 60 s', () => {
    renderGrid([createTile({ staleAfterMs: 600_000, lastAt: Date.now() - 300_000 })]);

    expect(screen.getByText('5 min ago')).toBeOnTheScreen();
  });

  test('an old value of an offline board is not called stale', () => {
    renderGrid([createTile({ lastAt: Date.now() - 300_000 })], 'unreachable');

    expect(screen.getByText('5 min ago')).toBeOnTheScreen();
  });
});

describe('controls', () => {
  test('a control shows the new value and a spinner until the echo', () => {
    renderGrid([createSwitch()]);

    fireEvent.press(screen.getByRole('switch'));

    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.getByLabelText('Sending…')).toBeOnTheScreen();
  });

  test('a control reverts 5 s after a command without an echo', () => {
    renderGrid([createSwitch()]);
    fireEvent.press(screen.getByRole('switch'));

    advanceTime(4999);
    expect(screen.getByRole('switch')).toBeChecked();
    advanceTime(1);
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText('Board did not confirm')).toBeOnTheScreen();
  });

  test('a late echo withdraws the failure', () => {
    const { emitEvent, getCommands } = renderGrid([createSwitch()]);
    fireEvent.press(screen.getByRole('switch'));
    advanceTime(6000);

    emitEvent({ ...getCommands()[0], type: 'echo' });

    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.queryByText('Board did not confirm')).toBeNull();
  });

  test('a command that the server refuses reverts at once', () => {
    const { emitEvent, getCommands } = renderGrid([createSwitch()]);
    fireEvent.press(screen.getByRole('switch'));

    emitEvent({ type: 'error', commandId: getCommands()[0].commandId });

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('a command without a connection fails and is never repeated', () => {
    const { socket } = renderGrid([createSwitch()]);
    socket.send.mockReturnValueOnce(false);

    fireEvent.press(screen.getByRole('switch'));
    advanceTime(10_000);

    expect(screen.getByText('Not sent: no connection')).toBeOnTheScreen();
    expect(socket.send).toHaveBeenCalledTimes(1);
  });

  test.each(['stopped', 'unreachable'])(
    'controls are disabled while the board is %s',
    (activity) => {
      renderGrid([createSwitch()], activity);

      expect(screen.getByRole('switch')).toBeDisabled();
    },
  );

  test('a control ends on the value that the board echoes', () => {
    const { emitEvent, getCommands } = renderGrid([createSlider()]);
    slideTo(90);

    emitEvent({ ...getCommands()[0], type: 'echo', value: 75 });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '75' });
  });

  test('the echo of an older command does not replace the newest', () => {
    const { emitEvent, getCommands } = renderGrid([createSlider()]);
    slideTo(30);
    slideTo(80);

    emitEvent({ ...getCommands()[0], type: 'echo' });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '80' });
  });
});

describe('sliders', () => {
  test('a slider sends nothing until the finger lifts', () => {
    const { getCommands } = renderGrid([createSlider()]);

    fireSliderEvent('slidingStart', 20);
    fireSliderEvent('valueChange', 62);

    expect(getCommands()).toEqual([]);
  });

  test('an incoming value does not move a slider under the finger', () => {
    const { emitEvent } = renderGrid([createSlider()]);
    fireSliderEvent('slidingStart', 20);
    fireSliderEvent('valueChange', 62);

    emitEvent({ type: 'variable', key: 'fan', value: 5 });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 620, text: '60' });
  });

  test('a slider sends every 200 ms at most, and always the last value', () => {
    const { getCommands } = renderGrid([createSlider()]);

    for (let percent = 5; percent <= 50; percent += 5) {
      slideTo(percent);
      advanceTime(50);
    }
    advanceTime(100);

    expect(getCommands().map(({ value }) => value)).toEqual([5, 20, 40, 50]);
  });

  test('a throttled value is dropped if the app was suspended before its turn', () => {
    const { getCommands } = renderGrid([createSlider()]);
    slideTo(30);
    slideTo(80);

    jest.setSystemTime(Date.now() + 3_600_000);
    advanceTime(200);

    expect(getCommands().map(({ value }) => value)).toEqual([30]);
  });

  test('a screen reader moves a slider by one step', () => {
    const { getCommands } = renderGrid([createSlider()]);

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getCommands()).toMatchObject([{ value: 25 }]);
  });
});
