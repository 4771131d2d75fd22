import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import type { Mailer } from './account/mailer';
import { registerAccountRoutes } from './account/routes';
import { AlertRecorder } from './alerts/alertRecorder';
import { registerAlerts } from './alerts/registerAlerts';
import type { LanguageModel } from './assistant/model/languageModel';
import { registerAssistantRoutes } from './assistant/routes';
import { registerAuth } from './auth/registerAuth';
import { createContext, type ServerSettings } from './context';
import { registerDeviceRoutes } from './devices/routes';
import { registerFileRoutes } from './files/routes';
import { registerFirmware } from './firmware/registerFirmware';
import { createLifecycle, type Server } from './lifecycle';
import { PushQueue } from './push/pushQueue';
import type { PushSenders } from './push/pushSender';
import { registerPushRoutes } from './push/routes';
import { systemClock, type Clock } from './runtime/clock';
import { registerDeployDelivery } from './scripts/deployDelivery';
import { registerScriptRoutes } from './scripts/routes';
import { registerScriptStatus } from './scripts/scriptStatus';
import { registerTelemetry } from './telemetry/registerTelemetry';
import { registerTerminal } from './terminal/registerTerminal';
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
  /** A platform without a sender gets no push. Its alerts are still logged. */
  pushSenders?: PushSenders;
  /** Without one, the assistant answers from the reference. */
  languageModel?: LanguageModel;
}

/** Assembles the server on a migrated database. Nothing connects before `listen`. */
export function createServer(dependencies: ServerDependencies): Server {
  const { settings, clock = systemClock, logger, pushSenders = {} } = dependencies;
  const context = createContext(settings, clock, logger);
  const alerts = new AlertRecorder(context, new PushQueue(context, pushSenders));
  registerAuth(context, dependencies.mailer);
  registerAccountRoutes(context);
  registerDeviceRoutes(context);
  registerVariableRoutes(context);
  registerControls(context);
  registerTelemetry(context);
  registerScriptRoutes(context);
  registerScriptStatus(context);
  registerDeployDelivery(context, alerts);
  registerFileRoutes(context);
  registerTerminal(context);
  registerAlerts(context, alerts);
  registerPushRoutes(context, pushSenders);
  registerFirmware(context);
  registerAssistantRoutes(context, dependencies.languageModel);
  context.router.use(createWebRouter(WEB_DIRECTORY));
  return createLifecycle(context);
}
