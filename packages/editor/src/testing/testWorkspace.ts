import { QueryClient } from '@tanstack/react-query';
import { ApiError, type Client } from '@tinwire/client';
import type { Script } from '@tinwire/protocol';
import type { Draft } from '../drafts/draftStore';
import type { KeyValueStorage } from '../drafts/persistedMap';
import { Workspace } from '../workspace/workspace';

export const DEVICE_ID = 'device';

type StoredScript = Pick<Script, 'id' | 'deviceId' | 'filename' | 'content' | 'revision'>;

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getAllKeys: () => Promise.resolve([...items.keys()]),
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
}

/** Answers `listScripts`, `saveScript` and `sendScript` for one board. A script's id is its name. */
export class FakeScriptApi {
  readonly scripts = new Map<string, StoredScript>();
  readonly sentContents: (string | undefined)[] = [];
  /** While set, every request fails with it. */
  error: ApiError | null = null;

  async request(name: string, request: { params: { scriptId: string }; body: Draft }) {
    await Promise.resolve();
    if (this.error) throw this.error;
    if (name === 'saveScript') return this.saveScript(request.body);
    if (name !== 'sendScript') return [...this.scripts.values()];
    const script = this.scripts.get(request.params.scriptId);
    this.sentContents.push(script?.content);
    return script;
  }

  storeScript(filename: string, content: string): StoredScript {
    const revision = (this.scripts.get(filename)?.revision ?? 0) + 1;
    const script = { id: filename, deviceId: DEVICE_ID, filename, content, revision };
    this.scripts.set(filename, script);
    return script;
  }

  private saveScript({ filename, content, baseRevision }: Draft): StoredScript {
    const script = this.scripts.get(filename);
    if (script?.content === content) return script;
    if (script && script.revision !== baseRevision) {
      throw new ApiError('script-conflict', `baseRevision ${baseRevision} is outdated`, 409);
    }
    return this.storeScript(filename, content);
  }
}

export async function startWorkspace(
  api: FakeScriptApi,
  storage: KeyValueStorage,
  userId = 'user',
) {
  const client = { api, socket: { subscribe: () => () => undefined } } as unknown as Client;
  const workspace = new Workspace({ userId, client, storage, queryClient: new QueryClient() });
  await workspace.load();
  workspace.start();
  return workspace;
}
