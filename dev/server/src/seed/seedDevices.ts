import { randomUUID } from 'node:crypto';
import {
  importHistory,
  insertAlert,
  readExampleSource,
  registerDevice,
  saveScript,
  saveVariables,
  sendScript,
  type Database,
  type ServerContext,
} from '@tinwire/server';
import { SIMULATED_FIRMWARE_VERSION, startSimulation } from '@tinwire/simulator';
import { SAMPLE_DEVICES, type SampleDevice } from './sampleDevices';
import { DAY_MS, MINUTE_MS } from './sampleHistory';

const HISTORY_POINT_COUNT = (30 * DAY_MS) / MINUTE_MS;

async function seedTiles(database: Database, deviceId: string, sample: SampleDevice) {
  const source = readExampleSource(sample.exampleId);
  const simulation = await startSimulation(source, { durationMs: MINUTE_MS });
  const declarations = simulation.getEvents('declare').map(({ declaration }) => declaration);
  await saveVariables(database, deviceId, declarations);
  for (const [order, [key, kind]] of Object.entries(sample.tileKinds).entries()) {
    await database.execute(
      'UPDATE tiles SET kind = $3, "order" = $4 WHERE device_id = $1 AND variable_key = $2',
      [deviceId, key, kind, order],
    );
  }
}

async function seedHistory(database: Database, deviceId: string, sample: SampleDevice) {
  const endTs = Date.now() - (sample.offlineForMs ?? 0);
  for (const [key, getValue] of Object.entries(sample.history)) {
    const points = Array.from({ length: HISTORY_POINT_COUNT }, (_, index) => ({
      ts: endTs - index * MINUTE_MS,
      value: getValue(index * MINUTE_MS),
    }));
    await importHistory(database, deviceId, key, points.reverse());
  }
}

async function seedAlerts(database: Database, deviceId: string, sample: SampleDevice) {
  for (const { ageMs, read, ...fields } of sample.alerts) {
    const ts = Date.now() - ageMs;
    const alert = await insertAlert(database, deviceId, { ...fields, id: randomUUID(), ts });
    if (read) await database.execute('UPDATE alerts SET read = true WHERE id = $1', [alert?.id]);
  }
}

/** Stores the state of a board that ran its script and disconnected `offlineForMs` ago. */
async function seedOfflineState(database: Database, deviceId: string, offlineForMs: number) {
  await database.execute("UPDATE deploys SET state = 'running' WHERE device_id = $1", [deviceId]);
  await database.execute(
    `UPDATE devices
     SET status = 'offline', last_seen_at = $2, firmware_version = $3, alerts_muted = true,
         script_state = 'running', script_name = (SELECT filename FROM scripts WHERE device_id = $1)
     WHERE id = $1`,
    [deviceId, Date.now() - offlineForMs, SIMULATED_FIRMWARE_VERSION],
  );
}

/** Gives the user the sample devices, each with a queued script and 30 days of history. */
export async function seedDevices(context: ServerContext, userId: string): Promise<void> {
  const { database } = context;
  for (const sample of SAMPLE_DEVICES) {
    const { device } = await registerDevice(database, userId, sample.registration);
    const script = await saveScript(context, {
      deviceId: device.id,
      filename: `${sample.exampleId}.tin`,
      content: readExampleSource(sample.exampleId),
    });
    await sendScript(context, userId, script);
    await seedTiles(database, device.id, sample);
    await seedHistory(database, device.id, sample);
    await seedAlerts(database, device.id, sample);
    if (sample.offlineForMs) await seedOfflineState(database, device.id, sample.offlineForMs);
  }
}
