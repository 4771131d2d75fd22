import {
  bindArguments,
  createUndefinedError,
  findMethod,
  findPeripheral,
  formatValue,
  PeripheralHandle,
  rejectNullArguments,
  validateArguments,
  type CallArguments,
  type PeripheralConfig,
  type Routine,
  type Value,
} from '@tinwire/language/board';
import type { PeripheralHost } from '../drivers/driverContext';
import { DriverFault } from '../drivers/driverFault';
import { openPeripheral, type Peripheral } from '../drivers/peripheral';
import type { FailureMonitor, SensorRead } from './alerts/failureMonitor';
import { describeError } from './errors';
import type { Scheduler } from './scheduler';
import type { ScriptHost } from './types';

const READ_RETRY_DELAY_MS = 20;

type MethodResult = Value | Promise<Value>;

interface PeripheralsOptions {
  host: ScriptHost;
  scheduler: Scheduler;
  failures: FailureMonitor;
  onEvent: (peripheralName: string, eventName: string) => void;
}

/** The open peripherals of a script: calls, read retries and safe states. */
export class Peripherals {
  private readonly opened = new Map<string, Peripheral>();
  /** Finds outputs that the compiler cannot see, such as those taken from a global list. */
  private readonly drivenNames = new WeakMap<Routine, string[]>();
  private readonly peripheralHost: PeripheralHost;

  constructor(private readonly options: PeripheralsOptions) {
    const { io, clock, files, encoding } = options.host.hardware;
    this.peripheralHost = { io, clock, files, encoding, onEvent: options.onEvent };
  }

  open(config: PeripheralConfig): void {
    const { name, type } = config;
    const options = Object.fromEntries(
      Object.entries(config.options).map(([option, value]) => [
        option,
        value instanceof PeripheralHandle ? (this.opened.get(value.name) ?? null) : value,
      ]),
    );
    this.opened.set(name, openPeripheral({ name, type, options }, this.peripheralHost));
  }

  callMethod(
    { name, type }: PeripheralHandle,
    methodName: string,
    callArguments: CallArguments,
    caller: Routine,
  ): MethodResult {
    const peripheral = this.opened.get(name);
    const method = findMethod(type, methodName);
    if (!peripheral || !method) {
      const methodNames = Object.keys(findPeripheral(type)?.methods ?? {});
      throw createUndefinedError('undefined-method', methodName, methodNames);
    }
    const values = bindArguments(methodName, method.parameters, callArguments);
    validateArguments(methodName, method.parameters, values);
    if (method.drivesOutput) this.recordDrivenName(caller, name);
    rejectNullArguments(methodName, method.parameters, values);

    if (!method.returns || method.drivesOutput) return peripheral.callMethod(methodName, values);
    const callId = `${methodName} ${formatValue(values[0] ?? '')}`;
    return this.readValue({ peripheralName: name, callId }, () =>
      peripheral.callMethod(methodName, values),
    );
  }

  /** Makes `outputNames` safe, and every output that `caller` has driven. */
  enterSafeStates(caller: Routine, outputNames: readonly string[] = []): void {
    for (const name of new Set([...outputNames, ...(this.drivenNames.get(caller) ?? [])])) {
      this.runIsolated(() => this.opened.get(name)?.enterSafeState());
    }
  }

  /** Closes parts before their buses. A peripheral enters its safe state as it closes. */
  closeAll(): void {
    for (const peripheral of [...this.opened.values()].reverse()) {
      this.runIsolated(() => peripheral.close());
    }
    this.opened.clear();
  }

  private recordDrivenName(caller: Routine, name: string): void {
    const names = this.drivenNames.get(caller) ?? [];
    if (!names.includes(name)) this.drivenNames.set(caller, [...names, name]);
  }

  /** A part that fails, such as an unplugged display, must not keep the next output switched on. */
  private runIsolated(action: () => void): void {
    try {
      action();
    } catch (error) {
      this.options.host.reportWarning(describeError(error));
    }
  }

  /** Stays synchronous for a quick read that succeeds, so that it does not suspend the task. */
  private readValue(read: SensorRead, callDriver: () => MethodResult): MethodResult {
    const line = this.options.scheduler.runningLine;
    try {
      const result = callDriver();
      if (!(result instanceof Promise)) return this.acceptReading(read, result);
      return result.then(
        (value) => this.acceptReading(read, value),
        (error: unknown) => this.retryRead(error, read, callDriver, line),
      );
    } catch (error) {
      return this.retryRead(error, read, callDriver, line);
    }
  }

  private async retryRead(
    firstError: unknown,
    read: SensorRead,
    callDriver: () => MethodResult,
    line: number,
  ): Promise<Value> {
    if (!(firstError instanceof DriverFault)) throw firstError;
    const { host, scheduler, failures } = this.options;
    await new Promise<void>((resolve) => scheduler.setTimer(resolve, READ_RETRY_DELAY_MS));
    try {
      return this.acceptReading(read, await callDriver());
    } catch (error) {
      if (!(error instanceof DriverFault)) throw error;
      const fault = describeError(error, line);
      host.reportWarning(fault);
      // A terminal line has no line number, and its mistakes do not mark the script as failing.
      if (line > 0) failures.recordRead(read, fault);
      return null;
    }
  }

  private acceptReading(read: SensorRead, value: Value): Value {
    this.options.failures.recordRead(read, null);
    return value;
  }
}
