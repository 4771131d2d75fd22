import { endpoints } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { sendTransfer } from '../gateway/sendTransfer';
import { ApiError } from '../http/apiError';
import { MAX_DOWNLOAD_BYTES } from '../limits';
import { saveScript } from '../scripts/saveScript';
import { findScriptByFilename, renameScript } from '../scripts/scriptQueries';
import { sendScript } from '../scripts/sendScript';
import { readFile, readTextFile } from './readFile';
import { readUploadBody } from './readUploadBody';

/** Files exist only on the board, so each route is a request to it. */
export function registerFileRoutes(context: ServerContext): void {
  const { api, appSockets, checkLimiter, database, gateway } = context;

  api.register(endpoints.listFiles, async ({ params: { deviceId } }) => {
    const { listing } = await gateway.sendRequest(deviceId, { type: 'file_list' });
    if (!listing) throw new ApiError('transfer-failed', 'file_list returned no listing');
    return { ...listing, files: listing.files.map((file) => ({ ...file, deviceId })) };
  });

  api.register(endpoints.downloadFile, async ({ params, query, response }) => {
    const content = await readFile(gateway, { ...params, ...query }, MAX_DOWNLOAD_BYTES);
    response.type('application/octet-stream').send(content);
  });

  api.register(endpoints.readTextFile, async ({ params, query }) => ({
    content: await readTextFile(gateway, { ...params, ...query }),
  }));

  api.register(endpoints.uploadFile, async ({ userId, params, query, request, response }) => {
    const { deviceId } = params;
    const { path, overwrite = false } = query;
    const data = await readUploadBody(request, response);
    const sizeBytes = data.length;
    await sendTransfer(gateway, {
      deviceId,
      target: { kind: 'file', path, overwrite },
      data,
      onProgress(sentBytes) {
        if (response.closed) throw new ApiError('transfer-failed', 'The client disconnected');
        appSockets.publishEvents(userId, { type: 'upload', deviceId, path, sentBytes, sizeBytes });
      },
    });
    appSockets.publishChange(userId, deviceId, 'files');
  });

  // The script of the same name follows its file, so that it keeps its versions and stays active.
  api.register(endpoints.renameFile, async ({ userId, params: { deviceId }, body }) => {
    const { path, newPath } = body;
    const script = await findScriptByFilename(database, deviceId, path);
    if (script && newPath !== path && (await findScriptByFilename(database, deviceId, newPath))) {
      throw new ApiError('file-exists', `A script is already named ${newPath}`);
    }
    await gateway.sendRequest(deviceId, { type: 'file_rename', path, newPath });
    if (script) {
      await renameScript(database, script.id, newPath);
      appSockets.publishChange(userId, deviceId, 'scripts', 'device');
    }
    appSockets.publishChange(userId, deviceId, 'files');
  });

  api.register(endpoints.deleteFile, async ({ userId, params: { deviceId }, query: { path } }) => {
    await gateway.sendRequest(deviceId, { type: 'file_delete', path });
    appSockets.publishChange(userId, deviceId, 'files');
  });

  // A script of the same name keeps its saved text, which may hold edits that were never sent.
  api.register(endpoints.activateFile, async ({ userId, params: { deviceId }, body: { path } }) => {
    const content = await readTextFile(gateway, { deviceId, path });
    await checkLimiter.consume(userId, content.length);
    const script =
      (await findScriptByFilename(database, deviceId, path)) ??
      (await saveScript(context, { deviceId, filename: path, content }));
    appSockets.publishChange(userId, deviceId, 'scripts');
    return sendScript(context, userId, { ...script, content });
  });
}
