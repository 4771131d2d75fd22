import type { CodedMessage, DeployFailure, ScriptState } from '@tinwire/protocol';
import type { System, Timer } from '../../hardware/system';
import { createAlert } from '../../script/alerts/createAlert';
import type { CompiledScript } from '../../script/compileScript';
import type { Session } from '../connection/session';
import { createMessage } from '../messages';
import type { Reporters } from '../reporting/reporters';
import { compileFile } from './compileFile';
import type { ScriptProcess } from './scriptProcess';
import { FALLBACK_PATH, type ScriptStore, type Trial } from './scriptStore';

const TRIAL_DURATION_MS = 10 * 60_000;
/** The trial's progress is stored this often, so that it adds up across resets. */
const TRIAL_STEP_MS = 60_000;
const MAX_CRASH_COUNT = 3;
const START_RETRY_DELAY_MS = 30_000;

interface SupervisorOptions extends Reporters {
  system: System;
  store: ScriptStore;
  process: ScriptProcess;
}

/** Decides when the active script runs, rolls back one that fails its trial, and reports both. */
export class ScriptSupervisor {
  private session: Session | null = null;
  private isFailing = false;
  /** Advances the trial, or retries a failed start. */
  private timer: Timer | null = null;
  private hasStartFailureAlert = false;
  private readonly store: ScriptStore;

  constructor(private readonly options: SupervisorOptions) {
    this.store = options.store;
  }

  /** Resumes the active script after a reset, or applies its safe states if it is stopped. */
  start(): void {
    this.resumeScript();
    const { active, isStopped } = this.store.state;
    if (!active || !isStopped) return;
    const result = compileFile(this.options.system, active.path);
    if ('script' in result) this.options.process.applySafeStates(result.script);
  }

  setSession(session: Session | null): void {
    this.session = session;
    this.sendStatus();
    this.sendDeployResult();
  }

  /** Returns false when the board has no script. */
  restartScript(): boolean {
    const { active } = this.store.state;
    if (!active) return false;
    this.store.updateState({ isStopped: false });
    this.runFile(active.path);
    return true;
  }

  stopScript(): void {
    const { trial, deployResult } = this.store.state;
    this.haltScript();
    // The server keeps a deploy pending until it has a result, also if Stop interrupts the start.
    if (trial && !deployResult) this.markStarted(trial);
    this.store.updateState({ isStopped: true });
    this.options.terminal.writeNotice(createMessage('script-stopped'));
    this.sendStatus();
  }

  /** Ends the running script and frees its memory. Unlike `stopScript`, it stores nothing. */
  haltScript(): void {
    this.timer?.cancel();
    this.options.process.stop();
  }

  /** Runs the script that a deploy has just made active. */
  runDeployedScript(script: CompiledScript, path: string): void {
    this.hasStartFailureAlert = false;
    this.options.telemetry.resetDeclarations();
    this.runScript(script, path);
  }

  reportDeployResult(deployId: string, failure?: DeployFailure): void {
    this.store.updateState({ deployResult: { deployId, failure } });
    this.sendDeployResult();
  }

  sendStatus(): void {
    const path = this.store.state.active?.path ?? null;
    this.session?.sendFrame({ type: 'script_status', state: this.getState(), path });
  }

  private getState(): ScriptState {
    if (!this.store.state.active) return 'none';
    if (this.store.state.isStopped) return 'stopped';
    return this.isFailing ? 'failing' : 'running';
  }

  private resumeScript(): void {
    const { active, isStopped, trial, compilingDeployId } = this.store.state;
    if (!active || isStopped) return;
    if (trial && this.options.system.resetReason === 'crash' && !compilingDeployId) {
      const crashCount = trial.crashCount + 1;
      if (crashCount === MAX_CRASH_COUNT) {
        return this.failTrial(trial, createMessage('script-crashed', { count: crashCount }));
      }
      this.store.updateState({ trial: { ...trial, crashCount } });
    }
    this.runFile(active.path);
  }

  private runFile(path: string): void {
    this.haltScript();
    const result = compileFile(this.options.system, path);
    if ('error' in result) this.handleStartFailure(result.error, path);
    else this.runScript(result.script, path);
  }

  private runScript(script: CompiledScript, path: string): void {
    this.haltScript();
    this.options.terminal.writeNotice(createMessage('script-started', { path }));
    this.setFailing(false);
    this.options.process.start(script, {
      onStarted: () => this.handleStarted(),
      onStartFailure: (error) => this.handleStartFailure(error, path),
      onFailingChange: (isFailing) => this.setFailing(isFailing),
    });
  }

  private handleStarted(): void {
    const { trial, hasStarted } = this.store.state;
    if (!trial) return;
    if (!hasStarted) this.markStarted(trial);
    this.continueTrial(trial);
  }

  private markStarted({ deployId }: Trial): void {
    this.reportDeployResult(deployId);
    this.store.updateState({ hasStarted: true });
  }

  private continueTrial(trial: Trial): void {
    if (trial.elapsedMs >= TRIAL_DURATION_MS) {
      this.store.updateState({ trial: null });
      return this.store.removeFallback();
    }
    this.store.updateState({ trial });
    this.setTimer(
      () => this.continueTrial({ ...trial, elapsedMs: trial.elapsedMs + TRIAL_STEP_MS }),
      TRIAL_STEP_MS,
    );
  }

  /** Past its trial a script runs unattended, so a start that fails is tried again. */
  private handleStartFailure(error: CodedMessage, path: string): void {
    const { trial } = this.store.state;
    if (trial) return this.failTrial(trial, error);
    this.options.terminal.writeError(error);
    this.setFailing(true);
    this.setTimer(() => this.runFile(path), START_RETRY_DELAY_MS);
    if (this.hasStartFailureAlert) return;
    this.hasStartFailureAlert = true;
    this.options.alerts.addAlert(createAlert('script_failing', path, { cause: error }));
  }

  /** With other wiring the previous script could drive the wrong part, so the board stops instead. */
  private failTrial({ deployId }: Trial, error: CodedMessage): void {
    const { active, fallback } = this.store.state;
    this.options.terminal.writeError(error);
    if (fallback && fallback.configHash === active?.configHash) {
      this.store.installFile(FALLBACK_PATH, {
        active: fallback,
        fallback: null,
        trial: null,
        hasStarted: true,
        deployResult: { deployId, failure: { error, recovery: 'rolled_back' } },
      });
      this.options.terminal.writeNotice(
        createMessage('script-rolled-back', { path: fallback.path }),
      );
      this.options.telemetry.resetDeclarations();
      this.runFile(fallback.path);
    } else {
      this.store.updateState({
        isStopped: true,
        hasStarted: false,
        trial: { deployId, crashCount: 0, elapsedMs: 0 },
        deployResult: { deployId, failure: { error, recovery: 'stopped' } },
      });
      this.stopScript();
    }
    this.sendDeployResult();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    this.timer = this.options.system.clock.setTimeout(callback, delayMs);
  }

  private setFailing(isFailing: boolean): void {
    this.isFailing = isFailing;
    this.sendStatus();
  }

  private sendDeployResult(): void {
    const { deployResult } = this.store.state;
    if (deployResult) this.session?.sendFrame({ type: 'deploy', ...deployResult });
  }
}
