import { createSmtpMailer } from './account/mailer';
import { loadLanguageModel } from './assistant/model/config';
import { parseConfig, type Config } from './config';
import { createServer, type ServerDependencies } from './createServer';
import { startMetricsServer } from './metrics/metricsServer';
import { migrateDatabase } from './migrate';
import { loadPushSenders } from './push/config';
import { SECOND_MS } from './runtime/clock';
import { createLogger } from './runtime/logger';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

const logger = createLogger('info');

function createDependencies(config: Config): ServerDependencies {
  const mailSender =
    config.MAIL_FROM ?? `Tinwire <no-reply@${new URL(config.PUBLIC_URL).hostname}>`;
  return {
    settings: {
      databaseUrl: config.DATABASE_URL,
      publicUrl: config.PUBLIC_URL,
      databasePoolSize: config.DATABASE_POOL_SIZE,
      trustedProxies: config.TRUSTED_PROXIES,
      isSignUpClosed: config.SIGN_UP_CLOSED,
      firmwareDirectory: config.FIRMWARE_DIRECTORY,
    },
    logger,
    mailer: config.SMTP_URL ? createSmtpMailer(config.SMTP_URL, mailSender) : undefined,
    pushSenders: loadPushSenders(process.env),
    languageModel: loadLanguageModel(process.env),
  };
}

function exitWithError(error: unknown): never {
  logger.fatal({ error }, 'Server failed');
  process.exit(1);
}

/** The listeners stay, because under `npm start` a signal to the process group arrives twice. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  logger.level = config.LOG_LEVEL;
  const dependencies = createDependencies(config);
  await migrateDatabase(config.DATABASE_URL, logger);

  const server = createServer(dependencies);
  const stopSignal = waitForStopSignal();
  if (config.METRICS_PORT) {
    const { registry } = server.context.metrics;
    await startMetricsServer(registry, config.METRICS_PORT, config.METRICS_HOST);
  }
  const port = await server.listen(config.PORT, config.HOST);
  logger.info({ port, publicUrl: config.PUBLIC_URL }, 'Server started');

  await stopSignal;
  const timeoutError = new Error(`Shutdown took longer than ${SHUTDOWN_TIMEOUT_MS} ms`);
  setTimeout(() => exitWithError(timeoutError), SHUTDOWN_TIMEOUT_MS);
  await server.close();
  logger.info('Server stopped');
  process.exit(0);
}

await runServer().catch(exitWithError);
