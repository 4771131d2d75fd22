import { SerialFlasher } from '@tinwire/flasher';
import { createRoot } from 'react-dom/client';
import { initializeI18n } from '../shared/i18n';
import { PageShell } from '../shared/PageShell';
import { renderPage } from '../shared/renderPage';
import { FlashPage } from './FlashPage';
import { UnsupportedBrowser } from './UnsupportedBrowser';
import { createWebSerialHost } from './webSerialHost';

if ('serial' in navigator) {
  const flasher = new SerialFlasher(createWebSerialHost(navigator.serial));
  await renderPage('flash', <FlashPage flasher={flasher} />);
} else {
  // An address shared from an iPhone opens in Safari, where signing in first would be in vain.
  await initializeI18n();
  createRoot(document.getElementById('root') as HTMLElement).render(
    <PageShell pageName="flash">
      <UnsupportedBrowser />
    </PageShell>,
  );
}
