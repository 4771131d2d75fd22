import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTokenStore } from '@tinwire/client';
import { TrackDrawing } from '@tinwire/mobile/components/map/TrackDrawing';
import { parseServerUrl } from '@tinwire/mobile/lib/services/serverUrl';
import { shareFile } from '@tinwire/mobile/lib/services/shareFile';
import { registerApp } from '@tinwire/mobile/registerApp';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { changeLanguage } from 'i18next';
import { downloadFile } from './downloadFile';
import { createFakeFlasher } from './fakeFlasher';
import { FakePushGateway } from './fakePushGateway';
import { remeasureSlidersOnPress } from './remeasureSliders';

declare global {
  /** Browser tests set this to see the guide as an iPhone shows it. */
  var previewLacksUsb: boolean | undefined;
  /** Browser tests set this to the address of their own server. */
  var tinwireServerUrl: string | undefined;
  /** Screenshots switch the language with this, without changing the account. */
  var setPreviewLanguage: (locale: string) => Promise<unknown>;
  /** The console and the browser tests deliver pushes through this. */
  var previewPush: FakePushGateway;
}

globalThis.setPreviewLanguage = changeLanguage;
globalThis.previewPush = new FakePushGateway();

const isBrowser = 'document' in globalThis;
if (isBrowser) remeasureSlidersOnPress();

// In a browser, the sign-in popup returns to this page and passes its result to the opener.
maybeCompleteAuthSession();

const serverUrl = parseServerUrl(globalThis.tinwireServerUrl ?? process.env.EXPO_PUBLIC_SERVER_URL);

registerApp({
  serverUrl,
  tokenStore: createTokenStore(AsyncStorage),
  pushGateway: globalThis.previewPush,
  flasher: globalThis.previewLacksUsb ? null : createFakeFlasher(serverUrl),
  TrackMap: TrackDrawing,
  shareFile: isBrowser ? downloadFile : shareFile,
});
