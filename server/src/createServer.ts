import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import type { Mailer } from './account/mailer';
import { registerAccountRoutes } from './account/routes';
import { registerAuth } from './auth/registerAuth';
import { createContext, type ServerSettings } from './context';
import { registerDeviceRoutes } from './devices/routes';
import { registerFirmware } from './firmware/registerFirmware';
import { createLifecycle, type Server } from './lifecycle';
import { systemClock, type Clock } from './runtime/clock';
import { registerTelemetry } from './telemetry/registerTelemetry';
import { registerControls } from './variables/controls';
import { registerVariableRoutes } from './variables/routes';
import { createWebRouter } from './web/routes';

// Resolves to web/dist from both src/ and dist/.
const WEB_DIRECTORY = fileURLToPath(new URL('../../web/dist', import.meta.url));

export interface ServerDependencies {
  settings: ServerSettings;
  logger: Logger;
  clock?: Clock;
  /** Without one, passwords cannot be reset by email. */
  mailer?: Mailer;
}

/** Assembles the server on a migrated database. Nothing connects before `listen`. */
export function createServer(dependencies: ServerDependencies): Server {
  const { settings, clock = systemClock, logger } = dependencies;
  const context = createContext(settings, clock, logger);
  registerAuth(context, dependencies.mailer);
  registerAccountRoutes(context);
  registerDeviceRoutes(context);
  registerVariableRoutes(context);
  registerControls(context);
  registerTelemetry(context);
  registerFirmware(context);
  context.router.use(createWebRouter(WEB_DIRECTORY));
  return createLifecycle(context);
}
