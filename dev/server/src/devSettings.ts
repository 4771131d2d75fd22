import { userInfo } from 'node:os';

/** The server is on loopback unless PUBLIC_URL names an address that a phone can reach. */
export function readDevSettings(environment: NodeJS.ProcessEnv) {
  const port = Number(environment.PORT ?? 3000);
  const previewPort = Number(environment.PREVIEW_PORT ?? 8081);
  const { origin, hostname } = new URL(environment.PUBLIC_URL ?? `http://localhost:${port}`);
  const role = encodeURIComponent(userInfo().username);
  const previewHostnames = new Set(['localhost', '127.0.0.1', hostname]);
  return {
    databaseUrl: environment.DATABASE_URL ?? `postgres://${role}@localhost:5432/tinwire_dev`,
    publicUrl: origin,
    host: ['localhost', '127.0.0.1'].includes(hostname) ? '127.0.0.1' : '0.0.0.0',
    port,
    previewPort,
    previewOrigins: [...previewHostnames].map((name) => `http://${name}:${previewPort}`),
  };
}
