import { renderPage } from '../shared/renderPage';
import { EditorPage } from './EditorPage';

await renderPage('editor', <EditorPage />);
