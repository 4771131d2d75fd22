import { readFile } from 'node:fs/promises';
import { TEST_LOGIN } from '@tinwire/dev-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { CLOSE_CODES } from './sockets/frameSocket';
import {
  buildServerBundle,
  connectAppSocket,
  createTestDeployment,
  findFreePort,
  waitUntil,
} from './testing';
import { countBlockedQueries } from './testing/countBlockedQueries';
import { createOAuthFlow, postForm } from './testing/oauthFlow';

await buildServerBundle();
const deployment = await createTestDeployment({ entry: 'bundle' });
afterAll(() => deployment.close());

describe('the production bundle', async () => {
  const bundle = await readFile(new URL('../dist/main.js', import.meta.url), 'utf8');

  test('holds no dev or test module', () => {
    // esbuild starts each module with a comment that names its file.
    const modulePaths = bundle.match(/^\/\/ \S+\.ts$/gm);
    expect(modulePaths.filter((path) => /\/(dev|testing)\/|\.test\./.test(path))).toEqual([]);
  });

  test('holds no test login', () => {
    expect(bundle.includes(TEST_LOGIN.password)).toBe(false);
  });

  test('starts on an empty database without creating an account', async () => {
    await (await deployment.startServer()).stop();
    expect(await deployment.database.queryRows('SELECT FROM users')).toEqual([]);
  });
});

describe('a failed start names', () => {
  test('an incomplete push setting', async () => {
    const start = deployment.startServer({ environment: { APNS_KEY_ID: 'ABC123DEFG' } });
    await expect(start).rejects.toThrow('APNS_TEAM_ID: must be set together with');
  });

  test('a database that does not exist', async () => {
    const databaseUrl = new URL(deployment.databaseUrl);
    databaseUrl.pathname += '_missing';
    await expect(deployment.startServer({ databaseUrl: databaseUrl.href })).rejects.toThrow(
      /Cannot connect to the PostgreSQL of DATABASE_URL.*_missing/,
    );
  });
});

describe('a running server', () => {
  let metricsPort, server;

  beforeAll(async () => {
    metricsPort = await findFreePort();
    server = await deployment.startServer({
      environment: { METRICS_PORT: String(metricsPort), SIGN_UP_CLOSED: 'true' },
    });
  });
  afterAll(() => server.stop());

  test('serves metrics on METRICS_PORT', async () => {
    const device = await (await deployment.createUser(server)).createDevice();
    await (await device.connect()).publishPoints({ key: 'temp', value: 1, ts: Date.now() });
    const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
    expect(await response.text()).toContain('tinwire_telemetry_points_total 1\n');
  });

  test('serves no metrics on its public port', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  test('refuses a sign-up with SIGN_UP_CLOSED', async () => {
    const signUpUrl = createOAuthFlow(server.url).buildAuthorizeUrl({ prompt: 'create' });
    const fields = { displayName: 'Ada', email: 'ada@example.com', password: 'long enough' };
    expect((await postForm(signUpUrl, fields)).status).toBe(403);
  });
});

describe('the log at its most detailed', () => {
  let logLines, secrets;

  beforeAll(async () => {
    const server = await deployment.startServer({ environment: { LOG_LEVEL: 'debug' } });
    const user = await deployment.createUser(server);
    const flow = createOAuthFlow(server.url);
    const code = await flow.requestCode(user);
    const tokens = await flow.exchangeCode(code);
    await flow.refreshTokens(tokens.refresh_token);
    await connectAppSocket(server.url, tokens.access_token);
    const passwordUrl = new URL((await user.request('POST', '/me/password-link')).body.url);
    await fetch(passwordUrl);
    const device = await user.createDevice();
    await device.connect();
    await server.stop('SIGTERM');

    logLines = server.logLines;
    secrets = [user.email, user.password, code, tokens.access_token, tokens.refresh_token];
    secrets.push(user.accessToken, device.token, passwordUrl.searchParams.get('token'));
  });

  test('is one JSON object a line', () => {
    expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ method: 'POST', route: '/oauth/token', status: 200 }),
    );
  });

  test('holds no email, password or token', () => {
    expect(logLines.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
  });
});

describe('on SIGTERM, which npm passes on a second time, the server', () => {
  let app, board, exitCode, response;

  beforeAll(async () => {
    const server = await deployment.startServer();
    const user = await deployment.createUser(server);
    const device = await user.createDevice();
    board = await device.connect();
    app = await user.connectApp();

    // The lock holds a request in progress until both signals have been sent.
    await deployment.database.runTransaction(async (transaction) => {
      await transaction.execute('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [user.id]);
      response = user.request('PATCH', '/me', { displayName: 'Grace' });
      await waitUntil(async () => (await countBlockedQueries(deployment.database)) > 0);
      server.child.kill('SIGTERM');
      await app.waitForClose();
      exitCode = server.stop('SIGTERM');
    });
  });

  test('finishes a request that is in progress', async () => {
    expect((await response).body.displayName).toBe('Grace');
  });

  test('tells a board to reconnect', async () => {
    expect(await board.waitForClose()).toBe(CLOSE_CODES.serviceRestart);
  });

  test('tells an app to reconnect', async () => {
    expect(await app.waitForClose()).toBe(CLOSE_CODES.serviceRestart);
  });

  test('exits with 0', async () => {
    expect(await exitCode).toBe(0);
  });
});
