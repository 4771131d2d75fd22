import { createTokenStore } from '@tinwire/client';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { NativeTrackMap } from './components/map/NativeTrackMap';
import { TrackDrawing } from './components/map/TrackDrawing';
import { createNativePushGateway } from './lib/services/nativePushGateway';
import { parseServerUrl } from './lib/services/serverUrl';
import { shareFile } from './lib/services/shareFile';
import { createUsbFlasher } from './lib/services/usbFlasher';
import { registerApp } from './registerApp';

// Google Maps crashes without an API key. Apple Maps needs none.
const hasMapService =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

registerApp({
  serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
  tokenStore: createTokenStore({
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  }),
  pushGateway: createNativePushGateway(),
  TrackMap: hasMapService ? NativeTrackMap : TrackDrawing,
  shareFile,
  flasher: createUsbFlasher(),
});
