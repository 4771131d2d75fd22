import {
  MemoryMeter,
  PeripheralHandle,
  RuntimeError,
  type AlertEvaluation,
  type CallArguments,
  type CallResult,
  type Environment,
  type Position,
  type Program,
  type Value,
} from '@tinwire/language/board';
import { AlertLimiter } from './alerts/alertLimiter';
import { AlertLines } from './alerts/alertLines';
import { FailureMonitor } from './alerts/failureMonitor';
import { callCommand, callControlCommand } from './commands/callCommand';
import type { CommandContext } from './commands/types';
import { Controls } from './controls';
import { runAtLine } from './errors';
import { Peripherals } from './peripherals';
import { Scheduler } from './scheduler';
import type { ScriptHost } from './types';
import { Variables } from './variables';

interface EnvironmentListener {
  onControlChange: (key: string) => void;
  onPeripheralEvent: (peripheralName: string, eventName: string) => void;
  onStop: () => void;
}

/** The state of one start of a script, and everything that its instructions can reach. */
export class ScriptEnvironment implements Environment, CommandContext {
  readonly globals = new Map<string, Value>();
  readonly functions: Program['functions'];
  readonly memory: MemoryMeter;
  readonly scheduler: Scheduler;
  readonly variables: Variables;
  readonly controls: Controls;
  readonly peripherals: Peripherals;
  readonly failures: FailureMonitor;
  readonly alertLines: AlertLines;
  location: Position | null = null;
  private readonly alertLimiter: AlertLimiter;

  constructor(
    readonly program: Program,
    readonly host: ScriptHost,
    private readonly listener: EnvironmentListener,
  ) {
    const { globals } = this;
    const scheduler = new Scheduler(host.hardware.clock);
    const variables = new Variables(host);
    this.functions = program.functions;
    this.scheduler = scheduler;
    this.variables = variables;
    // The other half is for drivers, buffered readings and the copy that a growing list needs.
    const availableBytes = host.hardware.getFreeMemoryBytes() / 2;
    this.memory = new MemoryMeter(
      () => [...globals.values(), ...scheduler.listTaskValues()],
      availableBytes,
    );
    this.controls = new Controls({ host, variables, globals, onChange: listener.onControlChange });
    this.alertLimiter = new AlertLimiter(host, scheduler);
    this.alertLines = new AlertLines(host.values, scheduler, this.alertLimiter);
    this.failures = new FailureMonitor(host, this.alertLimiter);
    this.peripherals = new Peripherals({
      host,
      scheduler,
      failures: this.failures,
      onEvent: (name, eventName) => this.handlePeripheralEvent(name, eventName),
    });
  }

  /**
   * Opens the peripherals of the config block, and throws with the line of the first that fails.
   * The later ones are opened all the same, so that no output is left floating.
   */
  open(): void {
    this.alertLimiter.restoreCooldowns();
    const errors: unknown[] = [];
    this.program.peripherals.forEach((config, index) => {
      this.globals.set(config.name, new PeripheralHandle(index, config.name, config.type));
      try {
        runAtLine(config.line, () => this.peripherals.open(config));
      } catch (error) {
        errors.push(error);
      }
    });
    if (errors.length > 0) throw errors[0];
  }

  stopScript(): void {
    this.scheduler.stop();
    this.peripherals.closeAll();
    this.listener.onStop();
  }

  setGlobal(name: string, value: Value): void {
    const previous = this.globals.get(name);
    if (previous instanceof PeripheralHandle && previous.name === name) {
      throw new RuntimeError('peripheral-assigned', { name });
    }
    if (!this.controls.assignFromScript(name, value)) this.globals.set(name, value);
  }

  callCommand(name: string, callArguments: CallArguments): CallResult {
    return callCommand(name, callArguments, this);
  }

  callMethod(...call: Parameters<Environment['callMethod']>): CallResult {
    return this.peripherals.callMethod(...call);
  }

  declareControl(key: string, commandName: string, callArguments: CallArguments): void {
    const definition = callControlCommand(commandName, callArguments, this);
    this.controls.declareControl(key, commandName, definition);
  }

  evaluateAlert(evaluation: AlertEvaluation): void {
    this.alertLines.evaluateAlert(evaluation);
  }

  private handlePeripheralEvent(peripheralName: string, eventName: string): void {
    if (eventName === 'timeout') {
      const config = this.program.peripherals.find(({ name }) => name === peripheralName);
      this.failures.recordTimeout(peripheralName, Number(config?.options.max_on_duration));
    }
    this.listener.onPeripheralEvent(peripheralName, eventName);
  }
}
