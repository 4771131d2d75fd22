import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createApnsSender,
  createFcmSender,
  createLogger,
  createServer,
  migrateDatabase,
  type ServerDependencies,
} from '@tinwire/server';
import { writeSimulatedFirmware } from './firmware/simulatedFirmware';
import { startFakeApns } from './push/fakeApns';
import { startFakeFcm } from './push/fakeFcm';
import { startUsbBridge } from './usb/usbBridge';

export interface DevServerOptions extends Partial<Omit<ServerDependencies, 'settings'>> {
  databaseUrl: string;
  publicUrl: string;
  host: string;
  port: number;
  /** Where the browser preview of the app runs. */
  previewOrigins: string[];
  /** Keeps the boards that the app has flashed between runs. */
  usbFlashDirectory?: string;
}

/** Starts the real server with stand-ins for the push services and the firmware builds. */
export async function startDevServer(options: DevServerOptions) {
  const { databaseUrl, publicUrl, host, port, previewOrigins, usbFlashDirectory, ...dependencies } =
    options;
  const logger = dependencies.logger ?? createLogger('warn');
  await migrateDatabase(databaseUrl, logger);

  const firmwareDirectory = await mkdtemp(path.join(tmpdir(), 'tinwire-firmware-'));
  await writeSimulatedFirmware(firmwareDirectory);
  const apns = await startFakeApns();
  const fcm = await startFakeFcm();

  const server = createServer({
    settings: {
      databaseUrl,
      publicUrl,
      firmwareDirectory,
      corsOrigins: previewOrigins,
      extraRedirectUris: previewOrigins.map((origin) => `${origin}/auth`),
    },
    pushSenders: { ios: createApnsSender(apns.options), android: createFcmSender(fcm.options) },
    ...dependencies,
    logger,
  });
  const usbBridge = await startUsbBridge(server.context.router, host, usbFlashDirectory);
  await server.listen(port, host);

  return {
    url: publicUrl,
    context: server.context,
    firmwareDirectory,
    apns,
    fcm,
    async close() {
      usbBridge.close();
      await server.close();
      apns.close();
      fcm.close();
      await rm(firmwareDirectory, { recursive: true });
    },
  };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
