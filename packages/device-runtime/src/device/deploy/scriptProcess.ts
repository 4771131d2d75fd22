import type { CodedMessage, ControlValue } from '@tinwire/protocol';
import { CONTROL_REPUBLISH_INTERVAL_MS } from '@tinwire/protocol/limits';
import { startInterval } from '../../hardware/startInterval';
import type { Timer } from '../../hardware/system';
import { applySafeStates } from '../../script/applySafeStates';
import { type CompiledScript, compileScript } from '../../script/compileScript';
import { startScript } from '../../script/startScript';
import type { RunningScript, ScriptHost, TerminalResult } from '../../script/types';

/** The part of `ScriptHost` that is the same for every script. */
export type ScriptServices = Omit<ScriptHost, 'setFailing' | 'reportLateStartFailure'>;

/** Runs after the previous script has released its pins, and before `script` opens its own. */
export type ScriptStartHook = (script: CompiledScript) => void;

interface ScriptListener {
  onStarted: () => void;
  /** May follow `onStarted`, when slow top-level code fails. */
  onStartFailure: (error: CodedMessage) => void;
  onFailingChange: (isFailing: boolean) => void;
}

/** Holds the one script that runs at a time. */
export class ScriptProcess {
  private script: RunningScript | null = null;
  private republishTimer: Timer | null = null;

  constructor(
    private readonly services: ScriptServices,
    private readonly beforeScriptStart?: ScriptStartHook,
  ) {}

  start(compiled: CompiledScript, listener?: ScriptListener): RunningScript {
    this.stop();
    this.beforeScriptStart?.(compiled);
    const failStart = (error: CodedMessage) => {
      this.stop();
      listener?.onStartFailure(error);
    };
    const script = startScript(compiled, {
      ...this.services,
      setFailing: (cause) => listener?.onFailingChange(cause !== null),
      reportLateStartFailure: failStart,
    });
    this.script = script;
    this.republishTimer = startInterval(
      this.services.hardware.clock,
      () => this.publishControlValues(script),
      CONTROL_REPUBLISH_INTERVAL_MS,
    );
    void script.started.then((error) => {
      if (this.script !== script) return;
      if (error) failStart(error);
      else listener?.onStarted();
    });
    return script;
  }

  stop(): void {
    this.republishTimer?.cancel();
    // Its callback would keep the whole script in memory.
    this.republishTimer = null;
    this.script?.stop();
    this.script = null;
  }

  /** Leaves the pins as a Stop of `compiled` would, and runs none of its statements. */
  applySafeStates(compiled: CompiledScript): void {
    applySafeStates(compiled, this.services.hardware);
  }

  /** Returns the control's resulting value, or undefined when no script has that control. */
  setControl(key: string, value: ControlValue): ControlValue | undefined {
    return this.script?.setControl(key, value);
  }

  /** While no script runs, lines run in an empty one, which drives no pin. */
  async evaluateLine(text: string): Promise<TerminalResult> {
    if (this.script) return this.script.evaluateLine(text);
    const result = compileScript('');
    return 'error' in result ? result : this.start(result.script).evaluateLine(text);
  }

  private publishControlValues(script: RunningScript): void {
    for (const [key, value] of script.getControlValues()) this.services.publishValue(key, value);
  }
}
