import * as SecureStore from 'expo-secure-store';
import { TrackDrawing } from './components/map/TrackDrawing';
import { createNativePushGateway } from './lib/services/nativePushGateway';
import { parseServerUrl } from './lib/services/serverUrl';
import { shareFile } from './lib/services/shareFile';
import { createTokenStore } from './lib/services/tokenStore';
import { createUsbFlasher } from './lib/services/usbFlasher';
import { registerApp } from './registerApp';

registerApp({
  serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
  tokenStore: createTokenStore({
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  }),
  pushGateway: createNativePushGateway(),
  TrackMap: TrackDrawing,
  shareFile,
  flasher: createUsbFlasher(),
});
