import { Api } from './api';
import { AppSocket } from './appSocket';
import { Auth, type ClientOptions } from './auth';

export interface Client {
  auth: Auth;
  api: Api;
  socket: AppSocket;
}

export function createClient(options: ClientOptions): Client {
  const auth = new Auth(options);
  return {
    auth,
    api: new Api(options.serverUrl, auth),
    socket: new AppSocket(options.serverUrl, auth),
  };
}
