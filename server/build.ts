import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// Workspace packages are TypeScript source, so they are bundled. The rest load from node_modules.
await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  absWorkingDir: import.meta.dirname,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@tinwire/')),
});
