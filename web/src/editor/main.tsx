import { renderPage } from '../shared/renderPage';

await renderPage('editor', null);
