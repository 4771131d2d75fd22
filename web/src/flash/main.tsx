import { SerialFlasher } from '@tinwire/flasher';
import { renderPage, renderPublicPage } from '../shared/renderPage';
import { FlashPage } from './FlashPage';
import { UnsupportedBrowser } from './UnsupportedBrowser';
import { webSerialHost } from './webSerialHost';

// Outside a secure context no browser has Web Serial, and renderPage reports that cause instead.
const isBrowserUnsupported = isSecureContext && !('serial' in navigator);

if (isBrowserUnsupported) {
  // An address shared from an iPhone opens in Safari, so this is shown before any sign-in.
  await renderPublicPage('flash', <UnsupportedBrowser />);
} else {
  await renderPage('flash', <FlashPage flasher={new SerialFlasher(webSerialHost)} />);
}
