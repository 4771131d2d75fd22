import type { DeployFailure } from '@tinwire/protocol';
import { CHUNK_BYTES } from '@tinwire/protocol/limits';
import type { FileSystem, KeyValueStore } from '../../hardware/system';
import { StoredRecord } from '../storage/storedRecord';

export const INCOMING_PATH = '.incoming';
export const FALLBACK_PATH = '.fallback';

/** The first minutes of a deployed script, in which a failure leads to a rollback. */
export interface Trial {
  deployId: string;
  crashCount: number;
  elapsedMs: number;
}

export interface ScriptFile {
  path: string;
  /** Equal for two scripts whose config blocks describe the same wiring. */
  configHash: string;
}

interface ScriptStoreState {
  active: ScriptFile | null;
  isStopped: boolean;
  /** False from a deploy until the script has started, and again after its trial has failed. */
  hasStarted: boolean;
  trial: Trial | null;
  /** The last script that ran before the active one. Its text is in `FALLBACK_PATH`. */
  fallback: ScriptFile | null;
  /** A file that still has to be renamed to `active.path`. */
  stagedPath: string | null;
  /** Set while a received script is compiled, since running out of memory resets the board. */
  compilingDeployId: string | null;
  lastDeployId: string | null;
  deployResult: { deployId: string; failure?: DeployFailure } | null;
}

const EMPTY_STATE: ScriptStoreState = {
  active: null,
  isStopped: false,
  hasStarted: false,
  trial: null,
  fallback: null,
  stagedPath: null,
  compilingDeployId: null,
  lastDeployId: null,
  deployResult: null,
};

/** The part of the script's life cycle that survives a power cut. */
export class ScriptStore {
  private readonly record: StoredRecord<ScriptStoreState>;
  private currentState: ScriptStoreState;

  constructor(
    private readonly disk: FileSystem,
    keyValueStore: KeyValueStore,
  ) {
    this.record = new StoredRecord(keyValueStore, 'script');
    this.currentState = this.record.get() ?? EMPTY_STATE;
  }

  get state(): Readonly<ScriptStoreState> {
    return this.currentState;
  }

  /** Completes or undoes what a reset interrupted. */
  recoverFiles(): void {
    this.renameStagedFile();
    this.disk.remove(INCOMING_PATH);
    const { active } = this.state;
    if (active && this.disk.getSize(active.path) === null) this.updateState(EMPTY_STATE);
    if (!this.state.fallback) this.disk.remove(FALLBACK_PATH);
  }

  updateState(changes: Partial<ScriptStoreState>): void {
    this.currentState = { ...this.currentState, ...changes };
    this.record.set(this.currentState);
  }

  /** Makes `stagedPath` the active script. The file and `changes` take effect together or not at all. */
  installFile(
    stagedPath: string,
    changes: Partial<ScriptStoreState> & { active: ScriptFile },
  ): void {
    this.updateState({ ...changes, stagedPath });
    this.renameStagedFile();
  }

  saveFallback(script: ScriptFile): void {
    this.updateState({ fallback: null });
    this.disk.write(FALLBACK_PATH, new Uint8Array());
    const sizeBytes = this.disk.getSize(script.path) ?? 0;
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      this.disk.append(FALLBACK_PATH, this.disk.read(script.path, offset, CHUNK_BYTES));
    }
    this.updateState({ fallback: script });
  }

  removeFallback(): void {
    this.updateState({ fallback: null });
    this.disk.remove(FALLBACK_PATH);
  }

  private renameStagedFile(): void {
    const { stagedPath, active } = this.state;
    if (!stagedPath || !active) return;
    if (this.disk.getSize(stagedPath) !== null) this.disk.rename(stagedPath, active.path);
    this.updateState({ stagedPath: null });
  }
}
