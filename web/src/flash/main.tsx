import { SerialFlasher } from '@tinwire/flasher';
import { renderPage } from '../shared/renderPage';
import { FlashPage } from './FlashPage';
import { UnsupportedBrowser } from './UnsupportedBrowser';
import { createWebSerialHost } from './webSerialHost';

const flasher = 'serial' in navigator && new SerialFlasher(createWebSerialHost(navigator.serial));

await renderPage('flash', flasher ? <FlashPage flasher={flasher} /> : <UnsupportedBrowser />);
