import { renderPage } from '../shared/renderPage';

await renderPage('flash', null);
