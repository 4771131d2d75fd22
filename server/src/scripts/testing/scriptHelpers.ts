import type { Script } from '@tinwire/protocol';
import type { TestUser } from '../../testing';
import type { TestBoard } from '../../testing/testSockets';

/** A device of `user` with shorthands for its script routes. */
export async function createScriptedDevice(user: TestUser) {
  const device = await user.createDevice();
  const scriptsPath = `${device.path}/scripts`;

  async function listScripts(): Promise<Script[]> {
    return (await user.request('GET', scriptsPath)).body as Script[];
  }

  async function getScript(filename = 'main.tin') {
    return (await listScripts()).find((script) => script.filename === filename);
  }

  async function saveScript(content: string, filename = 'main.tin'): Promise<Script> {
    const baseRevision = (await getScript(filename))?.revision;
    const { body } = await user.request('POST', scriptsPath, { filename, content, baseRevision });
    return body as Script;
  }

  async function sendScript(content: string, filename?: string) {
    const { id, revision } = await saveScript(content, filename);
    const path = `${scriptsPath}/${id}`;
    return { id, path, response: await user.request('POST', `${path}/send`, { revision }) };
  }

  return { ...device, scriptsPath, listScripts, getScript, saveScript, sendScript };
}

/** Accepts the next transfer as a board would, and returns its target and its data. */
export async function receiveTransfer(board: TestBoard) {
  async function acceptRequest<Type extends 'transfer_start' | 'transfer_chunk'>(type: Type) {
    const request = await board.waitForFrame(type);
    board.send({ type: 'response', requestId: (request as { requestId: string }).requestId });
    return request;
  }

  const { target, sizeBytes } = await acceptRequest('transfer_start');
  let data = Buffer.alloc(0);
  while (data.length < sizeBytes) {
    const chunk = await acceptRequest('transfer_chunk');
    data = Buffer.concat([data, Buffer.from(chunk.data, 'base64')]);
  }
  await board.answerRequest('transfer_finish');
  return { ...target, data };
}
