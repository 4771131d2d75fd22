import type { Chip, Device, EndpointRequest, endpoints } from '@tinwire/protocol';
import { findPastedScript } from '@tinwire/reference/answers';
import { getUser } from '../account/queries';
import { assertDeviceOwner } from '../devices/ownership';
import { getDevice } from '../devices/queries';
import type { Infrastructure } from '../infrastructure';
import { DAY_MS } from '../runtime/clock';
import { findScriptByFilename } from '../scripts/scriptQueries';
import { listMessages, listRecentErrors } from './queries';
import type { Question } from './types';

/** For a question without a device. */
const DEFAULT_CHIP: Chip = 'S3';

type RequestBody = EndpointRequest<typeof endpoints.askAssistant>['body'];

/** A script in the question's text comes first, then the editor's, then the device's active one. */
async function loadScript(
  { database, clock }: Infrastructure,
  body: RequestBody,
  device: Device | undefined,
): Promise<Pick<Question, 'script' | 'deviceErrors'>> {
  const pastedScript = body.mode === 'write' ? undefined : findPastedScript(body.text);
  const filename = body.filename ?? device?.scriptName;
  if (pastedScript !== undefined || !device || !filename) {
    const content = pastedScript ?? body.script;
    return { script: content?.trim() ? { filename: null, content } : undefined, deviceErrors: [] };
  }

  const savedScript = await findScriptByFilename(database, device.id, filename);
  const content = body.script ?? savedScript?.content;
  const script = content?.trim() ? { filename, content } : undefined;
  if (savedScript?.deployFailure) {
    return { script, deviceErrors: [savedScript.deployFailure.error] };
  }
  if (filename !== device.scriptName) return { script, deviceErrors: [] };
  return {
    script,
    deviceErrors: await listRecentErrors(database, device.id, clock.now() - DAY_MS),
  };
}

/** Throws `not-found` when `body.deviceId` is not a device of the user. */
export async function loadQuestion(
  infrastructure: Infrastructure,
  userId: string,
  body: RequestBody,
): Promise<Question> {
  const { database } = infrastructure;
  const { mode, text, deviceId = null } = body;
  if (deviceId) await assertDeviceOwner(database, userId, deviceId);
  const device = deviceId ? await getDevice(database, deviceId) : undefined;
  const { locale } = await getUser(database, userId);
  const messages = await listMessages(database, userId);
  return {
    mode,
    text,
    locale,
    chip: device?.chip ?? DEFAULT_CHIP,
    history: messages.filter((message) => message.deviceId === deviceId),
    ...(await loadScript(infrastructure, body, device)),
  };
}
