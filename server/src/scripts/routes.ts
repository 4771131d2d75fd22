import { endpoints } from '@tinwire/protocol';
import type { ServerContext } from '../context';
import { loadExamples } from '../examples';
import { ApiError } from '../http/apiError';
import { cancelDeploy, listScriptVersions } from './deployQueries';
import { saveScript } from './saveScript';
import { deleteScript, getScript, listScripts } from './scriptQueries';
import { sendScript } from './sendScript';

export function registerScriptRoutes(context: ServerContext): void {
  const { api, appSockets, checkLimiter, database } = context;

  api.register(endpoints.listExamples, loadExamples);

  api.register(endpoints.listScripts, ({ params }) => listScripts(database, params.deviceId));

  api.register(endpoints.saveScript, async ({ userId, params: { deviceId }, body }) => {
    await checkLimiter.consume(userId, body.content.length);
    const script = await saveScript(context, { ...body, deviceId });
    appSockets.publishChange(userId, deviceId, 'scripts');
    return script;
  });

  api.register(endpoints.deleteScript, async ({ userId, params }) => {
    await deleteScript(database, params);
    appSockets.publishChange(userId, params.deviceId, 'scripts');
  });

  api.register(endpoints.sendScript, async ({ userId, params, body: { revision } }) => {
    const script = await getScript(database, params);
    if (script.revision !== revision) {
      throw new ApiError('script-conflict', `revision must be ${script.revision}, got ${revision}`);
    }
    await checkLimiter.consume(userId, script.content.length);
    return sendScript(context, userId, script);
  });

  api.register(endpoints.cancelSend, async ({ userId, params }) => {
    const { id } = await getScript(database, params);
    await cancelDeploy(database, id);
    appSockets.publishChange(userId, params.deviceId, 'scripts');
    return getScript(database, params);
  });

  api.register(endpoints.listScriptVersions, async ({ params }) => {
    const { id } = await getScript(database, params);
    return listScriptVersions(database, id);
  });
}
