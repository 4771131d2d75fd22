import { build } from 'vite';

// vite.config.ts imports a workspace package that is TypeScript source, so tsx has to load it.
await build({ root: import.meta.dirname, configLoader: 'native' });
