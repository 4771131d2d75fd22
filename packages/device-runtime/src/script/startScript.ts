import {
  Task,
  type CompiledHandler,
  type CompiledTrigger,
  type Program,
} from '@tinwire/language/board';
import type { CodedMessage, ControlValue } from '@tinwire/protocol';
import type { Timer } from '../hardware/system';
import { describeError } from './errors';
import { Handler } from './handler';
import { LineEvaluator } from './lineEvaluator';
import { ScriptEnvironment } from './scriptEnvironment';
import { PeriodicTrigger } from './triggers/periodicTrigger';
import { createTimeTrigger, type TimeTrigger } from './triggers/timeTriggers';
import type { RunningScript, ScriptHost, TerminalResult } from './types';

/** Top-level code that still runs after this long counts as started. */
const START_TIMEOUT_MS = 1_000;

/** Opens the peripherals and runs the script. Never throws: `started` carries a failure. */
export function startScript(program: Program, host: ScriptHost): RunningScript {
  const runner = new ScriptRunner(program, host);
  runner.start();
  return runner;
}

class ScriptRunner implements RunningScript {
  readonly started: Promise<CodedMessage | null>;
  private resolveStarted: ((error: CodedMessage | null) => void) | null = null;
  private readonly environment: ScriptEnvironment;
  private readonly lineEvaluator: LineEvaluator;
  private readonly handlers: Handler[];
  private timeTriggers: TimeTrigger[] = [];
  private rescheduleTimer: Timer | null = null;

  constructor(program: Program, host: ScriptHost) {
    this.started = new Promise((resolve) => (this.resolveStarted = resolve));
    const environment = new ScriptEnvironment(program, host, {
      onControlChange: (key) => this.handleControlChange(key),
      onPeripheralEvent: (name, event) => this.handlePeripheralEvent(name, event),
      onStop: () => this.handleStop(),
    });
    const { scheduler } = environment;
    const onRunEnd = this.handleRunEnd.bind(this);
    this.environment = environment;
    this.lineEvaluator = new LineEvaluator(environment);
    this.handlers = program.handlers.map(
      (compiled) => new Handler({ compiled, scheduler, environment, onRunEnd }),
    );
  }

  start(): void {
    const { environment } = this;
    this.runStartStep(() => environment.open());
    environment.scheduler.setTimer(() => this.settleStarted(null), START_TIMEOUT_MS);
    environment.scheduler.startTask(
      new Task(environment.program.topLevel, environment),
      (error) => {
        if (error) this.failStart(error);
        else this.runStartStep(() => this.startHandlers());
      },
    );
  }

  stop(): void {
    this.environment.stopScript();
  }

  setControl(key: string, value: ControlValue): ControlValue | undefined {
    const { scheduler, controls } = this.environment;
    return scheduler.isStopped ? undefined : controls.assignFromDashboard(key, value);
  }

  getControlValues(): Map<string, ControlValue> {
    return this.environment.controls.getValues();
  }

  evaluateLine(text: string): Promise<TerminalResult> {
    return this.lineEvaluator.evaluateLine(text);
  }

  private startHandlers(): void {
    const { environment, handlers } = this;
    this.timeTriggers = handlers.flatMap(
      (handler) => createTimeTrigger(handler, environment) ?? [],
    );
    this.settleStarted(null);
    // The empty script that serves the terminal must keep the alert states of the stopped one.
    if (handlers.length > 0) {
      environment.alertLines.removeObsoleteStates(environment.program.alertIds);
    }
    for (const handler of handlers) handler.enable();
    for (const trigger of this.timeTriggers) trigger.start();
  }

  private runStartStep(step: () => void): void {
    try {
      step();
    } catch (error) {
      this.failStart(describeError(error));
    }
  }

  private failStart(error: CodedMessage): void {
    const isLate = this.resolveStarted === null;
    this.settleStarted(error);
    this.stop();
    if (isLate) this.environment.host.reportLateStartFailure(error);
  }

  private settleStarted(error: CodedMessage | null): void {
    this.resolveStarted?.(error);
    this.resolveStarted = null;
  }

  private handleRunEnd({ body, outputNames, line }: CompiledHandler, error: CodedMessage | null) {
    const { host, peripherals, failures } = this.environment;
    if (error) {
      peripherals.enterSafeStates(body, outputNames);
      host.reportError(error);
    }
    failures.recordRun(line, error);
  }

  private handleControlChange(key: string): void {
    this.queueRuns((trigger) => trigger.kind === 'change' && trigger.control === key);
    this.rescheduleTimer ??= this.environment.scheduler.setTimer(() => this.rescheduleTicks(), 0);
  }

  /** A period can depend on a control. */
  private rescheduleTicks(): void {
    this.rescheduleTimer = null;
    for (const trigger of this.timeTriggers) {
      if (trigger instanceof PeriodicTrigger) trigger.scheduleTick();
    }
  }

  private handlePeripheralEvent(name: string, event: string): void {
    this.queueRuns(
      (trigger) =>
        trigger.kind === 'event' && trigger.peripheral === name && trigger.event === event,
    );
  }

  private queueRuns(isTriggered: (trigger: CompiledTrigger) => boolean): void {
    for (const handler of this.handlers) {
      if (isTriggered(handler.compiled.trigger)) handler.queueRun();
    }
  }

  private handleStop(): void {
    this.settleStarted(null);
    this.lineEvaluator.settleRunningLines();
  }
}
