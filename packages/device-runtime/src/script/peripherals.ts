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
import { DriverFault } from '../drivers/driverFault';
import { openPeripheral, type Peripheral } from '../drivers/registry';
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
  private readonly drivenNames = new WeakMap<Routine, Set<string>>();

  constructor(private readonly options: PeripheralsOptions) {}

  open(config: PeripheralConfig): void {
    const { name, type } = config;
    const { io, clock, files, encoding } = this.options.host.hardware;
    const options = Object.fromEntries(
      Object.entries(config.options).map(([option, value]) => [
        option,
        value instanceof PeripheralHandle ? (this.opened.get(value.name) ?? null) : value,
      ]),
    );
    const onEvent = (eventName: string) => this.handleEvent(config, eventName);
    const context = { io, clock, files, encoding, onEvent };
    this.opened.set(name, openPeripheral({ name, type, options }, context));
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
    if (method.drivesOutput) {
      this.drivenNames.set(caller, (this.drivenNames.get(caller) ?? new Set<string>()).add(name));
    }
    rejectNullArguments(methodName, method.parameters, values);

    const callDriver = () => peripheral.callMethod(methodName, values);
    if (!method.returns || method.drivesOutput) return callDriver();
    const callId = `${methodName} ${formatValue(values[0] ?? '')}`;
    return this.readValue({ peripheralName: name, callId }, callDriver);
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
    const acceptValue = (value: Value) => this.acceptReading(read, value);
    const retry = (error: unknown) => {
      if (!(error instanceof DriverFault)) throw error;
      return this.retryRead(read, callDriver, line);
    };
    try {
      const result = callDriver();
      return result instanceof Promise ? result.then(acceptValue, retry) : acceptValue(result);
    } catch (error) {
      return retry(error);
    }
  }

  private async retryRead(
    read: SensorRead,
    callDriver: () => MethodResult,
    line: number,
  ): Promise<Value> {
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

  private handleEvent({ name, options }: PeripheralConfig, eventName: string): void {
    if (eventName === 'timeout') {
      this.options.failures.recordTimeout(name, Number(options.max_on_duration));
    }
    this.options.onEvent(name, eventName);
  }
}
