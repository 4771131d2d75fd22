import { ECHO_TIMEOUT_MS } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { assertDeviceOwner } from '../devices/ownership';
import { ApiError } from '../http/apiError';
import { getVariableDefinition, saveEchoedValue } from './queries';
import { getValueType } from './valueType';

/** Relays `set` from the app to the board, and `echo` back. The board decides the real value. */
export function registerControls({ appSockets, clock, database, gateway }: ServerContext): void {
  appSockets.onSet(async ({ userId, deviceId, key, value, commandId, receivedAt }) => {
    await assertDeviceOwner(database, userId, deviceId);
    const { type, writable } = await getVariableDefinition(database, deviceId, key);
    if (!writable) {
      throw new ApiError('invalid-request', `Variable ${JSON.stringify(key)} is not writable`);
    }
    if (getValueType(value) !== type) {
      throw new ApiError(
        'invalid-request',
        `value must be a ${type}, got ${JSON.stringify(value)}`,
      );
    }
    const expiresAt = receivedAt + ECHO_TIMEOUT_MS;
    gateway.sendFrame(deviceId, { type: 'set', key, value, commandId, expiresAt });
  });

  gateway.onFrame('echo', async (echo, { deviceId, ownerId }) => {
    await saveEchoedValue(database, deviceId, echo, clock.now() - ECHO_TIMEOUT_MS);
    appSockets.publishEvents(ownerId, { ...echo, deviceId });
  });
}
