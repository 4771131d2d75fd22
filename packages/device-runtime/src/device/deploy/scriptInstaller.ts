import type { CodedMessage } from '@tinwire/protocol';
import { FileError, type System } from '../../hardware/system';
import type { CompiledScript } from '../../script/compileScript';
import type { TransferSink } from '../files/transfers';
import { checkPath, type UserFiles } from '../files/userFiles';
import { createMessage } from '../messages';
import { compileFile } from './compileFile';
import { INCOMING_PATH, type ScriptStore } from './scriptStore';
import type { ScriptSupervisor } from './scriptSupervisor';

interface InstallerOptions {
  system: System;
  files: UserFiles;
  store: ScriptStore;
  supervisor: ScriptSupervisor;
}

/** What compiling a script without comments takes on XS, with a margin. */
const PEAK_MEMORY_PER_SOURCE_BYTE = 12;

/**
 * Turns a received script into the active one. Until it has compiled, the old one keeps running,
 * unless the memory may not hold both.
 */
export class ScriptInstaller {
  constructor(private readonly options: InstallerOptions) {}

  /** Fails a deploy whose compilation crashed the board, so that the server does not repeat it. */
  recoverCompilation(): void {
    const { system, store } = this.options;
    const { compilingDeployId } = store.state;
    if (compilingDeployId && system.resetReason === 'crash') {
      this.refuseScript(compilingDeployId, createMessage('script-exceeds-memory'));
    }
    store.updateState({ compilingDeployId: null });
  }

  openSink(path: string, deployId: string, sizeBytes: number): TransferSink {
    const disk = this.options.system.files;
    checkPath(path);
    this.checkFreeSpace(path, sizeBytes);
    disk.write(INCOMING_PATH, new Uint8Array());
    return {
      write: (bytes) => disk.append(INCOMING_PATH, bytes),
      commit: () => {
        // The running script or an upload may have taken the space during the transfer.
        this.checkFreeSpace(path, 0);
        this.deployScript(path, deployId);
      },
      discard: () => disk.remove(INCOMING_PATH),
    };
  }

  /** Returns false, and does nothing, when `path` is not the active script. */
  renameActiveScript(path: string, newPath: string): boolean {
    const { store, files, supervisor } = this.options;
    if (store.state.active?.path !== path) return false;
    store.installFile(path, { active: { ...store.state.active, path: newPath } });
    files.moveModifiedTime(path, newPath);
    supervisor.sendStatus();
    return true;
  }

  /** The disk must hold `pendingBytes` and a fallback copy of the active script. */
  private checkFreeSpace(path: string, pendingBytes: number): void {
    const disk = this.options.system.files;
    const { active } = this.options.store.state;
    const fallbackBytes = active ? (disk.getSize(active.path) ?? 0) : 0;
    if (pendingBytes + fallbackBytes > disk.getFreeBytes()) throw new FileError('disk-full', path);
  }

  private deployScript(path: string, deployId: string): void {
    const { system, store, supervisor } = this.options;
    const sizeBytes = system.files.getSize(INCOMING_PATH) ?? 0;
    const isMemoryLow = sizeBytes * PEAK_MEMORY_PER_SOURCE_BYTE > system.getFreeMemoryBytes();
    if (isMemoryLow) supervisor.haltScript();
    store.updateState({ compilingDeployId: deployId });
    const result = compileFile(system, INCOMING_PATH);
    store.updateState({ compilingDeployId: null });
    if ('script' in result) return this.installScript(result.script, path, deployId);
    this.refuseScript(deployId, result.error);
    if (isMemoryLow && !store.state.isStopped) supervisor.restartScript();
  }

  private refuseScript(deployId: string, error: CodedMessage): void {
    const { system, store, supervisor } = this.options;
    system.files.remove(INCOMING_PATH);
    supervisor.reportDeployResult(deployId, { error, recovery: 'unchanged' });
    store.updateState({ lastDeployId: deployId });
  }

  private installScript(script: CompiledScript, path: string, deployId: string): void {
    const { store, files, supervisor } = this.options;
    this.updateFallback();
    store.installFile(INCOMING_PATH, {
      active: { path, configHash: this.hashText(script.configFingerprint) },
      isStopped: false,
      hasStarted: false,
      trial: { deployId, crashCount: 0, elapsedMs: 0 },
      lastDeployId: deployId,
      deployResult: null,
    });
    files.setModifiedTime(path);
    supervisor.runDeployedScript(script, path);
  }

  /** A script that failed keeps the earlier fallback. One that the user stopped must stay stopped. */
  private updateFallback(): void {
    const { store } = this.options;
    const { active, hasStarted, isStopped, trial } = store.state;
    const hasCrashed = trial !== null && trial.crashCount > 0;
    if (!active || !hasStarted) return;
    if (isStopped) store.removeFallback();
    else if (!hasCrashed) store.saveFallback(active);
  }

  private hashText(text: string): string {
    const { cryptography, encoding } = this.options.system;
    const hash = cryptography.createSha256();
    hash.update(encoding.encodeUtf8(text));
    return hash.getHexDigest();
  }
}
