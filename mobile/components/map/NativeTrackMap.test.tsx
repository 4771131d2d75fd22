import { render, screen } from '@testing-library/react-native';
import { NativeTrackMap } from './NativeTrackMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const TRACK = [
  { lat: 52, lon: 13 },
  { lat: 54, lon: 15 },
];

const getProps = (type) => screen.UNSAFE_getByType(type).props;

test('the marker stands on the latest position', () => {
  render(<NativeTrackMap track={TRACK} />);
  expect(getProps('Marker').coordinate).toEqual({ latitude: 54, longitude: 15 });
});

test('the map of a tile stays centred on the track', () => {
  render(<NativeTrackMap track={TRACK} />);
  expect(getProps('MapView').region).toMatchObject({ latitude: 53, longitude: 14 });
});

test('an interactive map leaves its region to the user', () => {
  render(<NativeTrackMap track={TRACK} interactive />);
  expect(getProps('MapView').region).toBeUndefined();
});
