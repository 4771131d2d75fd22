import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import rootManifest from '../../../package.json' with { type: 'json' };
import { findFreePort } from './findFreePort';
import { waitUntil } from './waitUntil';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

const NODE_ARGUMENTS = {
  source: ['--import', 'tsx', 'server/src/main.ts'],
  /** What `npm start` passes to Node. Needs `buildServerBundle` first. */
  bundle: rootManifest.scripts.start.split(' ').slice(1),
};

interface ServerProcessOptions {
  databaseUrl: string;
  entry?: keyof typeof NODE_ARGUMENTS;
  port?: number;
  environment?: Record<string, string>;
}

export async function buildServerBundle(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build', '--workspace', 'server'], {
    cwd: ROOT_DIRECTORY,
  });
}

/** Runs the production entry as a child process on a loopback port. */
export async function startServerProcess(options: ServerProcessOptions) {
  const port = options.port ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, NODE_ARGUMENTS[options.entry ?? 'source'], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: options.databaseUrl,
      PUBLIC_URL: url,
      HOST: '127.0.0.1',
      PORT: String(port),
      ...options.environment,
    },
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => logLines.push(line));

  /** Returns the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    child.kill(signal);
    await closed;
    return child.exitCode;
  }

  const hasStarted = () => logLines.some((line) => line.includes('Server started'));
  await waitUntil(() => hasStarted() || child.exitCode !== null).catch(() => stop());
  if (!hasStarted()) throw new Error(`The server did not start:\n${logLines.join('\n')}`);
  return { url, port, child, logLines, stop };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
