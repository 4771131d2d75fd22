import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { loadLanguageModel, type Mailer } from '@tinwire/server';
import { DEFAULT_ACCESS_POINT } from '@tinwire/simulator';
import { build } from 'vite';
import { readDevSettings } from './devSettings';
import { prepareDatabase } from './prepareDatabase';
import { startSampleBoards } from './seed/startSampleBoards';
import { prepareTestAccount, TEST_LOGIN } from './seed/testAccount';
import { startDevServer } from './startDevServer';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
const FLASH_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/server/.boards');

const consoleMailer: Mailer = {
  sendMail: ({ to, subject, text }) =>
    Promise.resolve(console.log(`\nMail to ${to}: ${subject}\n${text}\n`)),
};

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

if (existsSync('.env')) process.loadEnvFile();
const { previewPort, ...settings } = readDevSettings(process.env);

const { remedy } = await prepareDatabase(settings.databaseUrl);
if (remedy) exitWithMessage(remedy);

const languageModel = loadLanguageModel(process.env);
const server = await startDevServer({
  ...settings,
  usbFlashDirectory: path.join(FLASH_DIRECTORY, 'usb'),
  mailer: consoleMailer,
  languageModel,
}).catch((error: NodeJS.ErrnoException) => {
  if (error.code !== 'EADDRINUSE') throw error;
  exitWithMessage(`Port ${settings.port} is in use. Stop that program, or set PORT in .env.`);
});
server.fcm.events.on('delivery', ({ notification }) =>
  console.log(`Push: ${notification.title}: ${notification.body}`),
);

console.log('Preparing the sample boards…');
const userId = await prepareTestAccount(server.context);
const boards = await startSampleBoards(server.context, userId, FLASH_DIRECTORY);
await build({
  root: path.join(ROOT_DIRECTORY, 'web'),
  configLoader: 'native',
  logLevel: 'warn',
  build: { watch: {} },
});

console.log(`
  App preview      http://localhost:${previewPort}
  Browser editor   ${server.url}/editor
  Server           ${server.url}
  Test login       ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Simulated Wi-Fi  ${DEFAULT_ACCESS_POINT.ssid} / ${DEFAULT_ACCESS_POINT.password}
`);

const expo = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--dev-client', '--port', `${previewPort}`],
  {
    cwd: path.join(ROOT_DIRECTORY, 'dev/mobile'),
    // Vite has set NODE_ENV to production.
    env: {
      ...process.env,
      NODE_ENV: 'development',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SERVER_URL: server.url,
    },
    stdio: 'inherit',
  },
);

await Promise.race([once(expo, 'exit'), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
expo.kill();
for (const board of boards.values()) board.stop();
await server.close();
process.exit(expo.exitCode ?? 0);
