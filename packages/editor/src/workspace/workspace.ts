import { onlineManager, type QueryClient } from '@tanstack/react-query';
import type { Api, Client } from '@tinwire/client';
import type { Script } from '@tinwire/protocol';
import { DraftStore, type ScriptAddress } from '../drafts/draftStore';
import { Outbox, type Submission } from '../drafts/outbox';
import { PersistedMap, type KeyValueStorage } from '../drafts/persistedMap';
import { createExamplesQuery, createScriptsQuery, getScriptsKey } from '../scripts/queries';
import { listScriptEntries, type ScriptEntry } from '../scripts/scriptEntries';
import { appendTerminalLine } from '../terminal/terminalLines';

export interface WorkspaceOptions {
  userId: string;
  client: Client;
  queryClient: QueryClient;
  storage: KeyValueStorage;
}

/** What one user's editor keeps on this phone or in this browser, apart from the query cache. */
export class Workspace {
  readonly api: Api;
  readonly drafts: DraftStore;
  readonly submissions: PersistedMap<Submission>;
  /** By device id. */
  readonly openFilenames: PersistedMap<string>;
  /** By device id. */
  readonly commandHistories: PersistedMap<string[]>;
  readonly outbox: Outbox;
  private unsubscribers: (() => void)[] = [];

  constructor(private readonly options: WorkspaceOptions) {
    const { storage } = options;
    const keyPrefix = `tinwire.editor/${options.userId}`;
    this.api = options.client.api;
    this.drafts = new DraftStore(storage, `${keyPrefix}/drafts/`);
    this.submissions = new PersistedMap(storage, `${keyPrefix}/submissions/`);
    this.openFilenames = new PersistedMap(storage, `${keyPrefix}/openFilenames/`);
    this.commandHistories = new PersistedMap(storage, `${keyPrefix}/commandHistories/`);
    this.outbox = new Outbox({
      api: this.api,
      submissions: this.submissions,
      onSaved: (script) => this.storeSavedScript(script),
      onSent: ({ deviceId }) => this.refetchScripts(deviceId),
    });
  }

  /** Never rejects: what storage cannot read is skipped, so that the editor still opens. */
  async load(): Promise<void> {
    const storageKeys = await this.options.storage.getAllKeys().catch(() => []);
    await Promise.allSettled(
      this.listMaps().flatMap((map) => storageKeys.map((storageKey) => map.loadEntry(storageKey))),
    );
  }

  /** Reads an entry that another browser tab changed. Each tab keeps its own open script. */
  async reloadEntry(storageKey: string): Promise<void> {
    const sharedMaps = [this.drafts, this.submissions, this.commandHistories];
    await Promise.allSettled(sharedMaps.map((map) => map.loadEntry(storageKey)));
  }

  clear(): void {
    this.listMaps().forEach((map) => map.clear());
  }

  clearDevice(deviceId: string): void {
    const isOnDevice = (address: ScriptAddress) => address.deviceId === deviceId;
    for (const draft of this.drafts.getValues().filter(isOnDevice)) {
      this.drafts.deleteDraft(draft);
    }
    for (const submission of this.submissions.getValues().filter(isOnDevice)) {
      this.outbox.remove(submission);
    }
    this.openFilenames.delete(deviceId);
    this.commandHistories.delete(deviceId);
  }

  start(): void {
    const { client, queryClient } = this.options;
    this.unsubscribers = [
      client.socket.subscribe('auth_ack', () => void this.outbox.flush()),
      client.socket.subscribe('terminal', ({ line }) => appendTerminalLine(queryClient, line)),
      client.socket.subscribe('deploy', ({ deviceId }) => void this.refetchScripts(deviceId)),
      client.socket.subscribe('changed', ({ deviceId, resource }) => {
        if (resource === 'scripts') void this.refetchScripts(deviceId);
      }),
    ];
    this.outbox.start();
    // Fetched ahead of use, so that a script can be started from a template while offline.
    void queryClient.prefetchQuery(createExamplesQuery(this.api));
  }

  stop(): void {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.outbox.stop();
  }

  refetchScripts(deviceId: string): Promise<void> {
    return this.options.queryClient.invalidateQueries({ queryKey: getScriptsKey(deviceId) });
  }

  /** Offline, the cached scripts stand in for the server's. */
  async fetchEntries(deviceId: string): Promise<ScriptEntry[]> {
    const { queryClient } = this.options;
    const query = createScriptsQuery(this.api, deviceId);
    if (onlineManager.isOnline()) await queryClient.prefetchQuery(query);
    return listScriptEntries(deviceId, {
      scripts: queryClient.getQueryData(query.queryKey) ?? [],
      drafts: this.drafts.getValues(),
      submissions: this.submissions.getValues(),
    });
  }

  private listMaps() {
    return [this.drafts, this.submissions, this.openFilenames, this.commandHistories];
  }

  /** The cache must have the text before its draft goes, or the editor would show the old text. */
  private storeSavedScript(script: Script): void {
    const { queryClient } = this.options;
    const queryKey = getScriptsKey(script.deviceId);
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData<Script[]>(queryKey, (scripts = []) => [
      ...scripts.filter(({ filename }) => filename !== script.filename),
      script,
    ]);
    this.drafts.rebaseDraft(script);
    void this.refetchScripts(script.deviceId);
  }
}
