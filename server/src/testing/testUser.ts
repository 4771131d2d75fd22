import { randomBytes } from 'node:crypto';
import { MOBILE_CLIENT_ID, type Device } from '@tinwire/protocol';
import { createUser } from '../account/queries';
import { createSession } from '../auth/sessions';
import { registerDevice } from '../devices/queries';
import type { HelloFrame } from '../gateway/presence';
import type { Infrastructure } from '../infrastructure';
import { connectAppSocket, connectBoard } from './testSockets';

interface TestTarget extends Pick<Infrastructure, 'database' | 'clock'> {
  url: string;
}

interface Credentials {
  id: string;
  email: string;
  password: string;
}

type DeviceFields = Partial<
  Pick<Device, 'mac' | 'name' | 'chip' | 'flashMb' | 'psramMb' | 'psramMode'>
>;

/** Sends a Buffer as bytes and any other `body` as JSON, and decodes the response likewise. */
export function createRequester(serverUrl: string, accessToken?: string) {
  return async (method: string, path: string, body?: unknown) => {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        'content-type': body instanceof Buffer ? 'application/octet-stream' : 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: body instanceof Buffer ? new Uint8Array(body) : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const responseBody: unknown = isJson
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  };
}

/** Opens a new session for an existing user. */
export async function signInTestUser({ url, database, clock }: TestTarget, user: Credentials) {
  const { id, email, password } = user;
  const tokens = await createSession(
    database,
    { userId: id, clientId: MOBILE_CLIENT_ID },
    clock.now(),
  );

  async function createDevice(fields: DeviceFields = {}) {
    const { device, deviceToken } = await registerDevice(database, id, {
      mac: randomBytes(6).toString('hex').toUpperCase(),
      chip: 'S3',
      flashMb: 8,
      psramMb: 8,
      psramMode: 'octal',
      ...fields,
    });
    const connect = (hello?: Partial<HelloFrame>) => connectBoard(url, deviceToken, hello);
    return { ...device, token: deviceToken, path: `/devices/${device.id}`, connect };
  }

  return {
    id,
    email,
    password,
    ...tokens,
    request: createRequester(url, tokens.accessToken),
    connectApp: () => connectAppSocket(url, tokens.accessToken),
    createDevice,
  };
}

export type TestUser = Awaited<ReturnType<typeof signInTestUser>>;

export async function createTestUser(
  target: TestTarget,
  fields: Partial<Parameters<typeof createUser>[1]> = {},
): Promise<TestUser> {
  const newUser = {
    email: `maker-${randomBytes(6).toString('hex')}@example.com`,
    password: randomBytes(12).toString('hex'),
    displayName: 'Ada',
    locale: 'en' as const,
    ...fields,
  };
  const user = await createUser(target.database, newUser, target.clock.now());
  if (!user) throw new Error(`email ${newUser.email} already has an account`);
  return signInTestUser(target, { ...newUser, id: user.id });
}
