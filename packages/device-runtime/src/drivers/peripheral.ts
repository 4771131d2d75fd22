import type { Value } from '@tinwire/language/board';
import type { I2cBus, SpiBus } from '../hardware/io';
import type { MethodResult } from './driver';
import { DriverContext, type PeripheralHost } from './driverContext';
import { DRIVER_FACTORIES } from './driverFactories';

/** A driver as the script runner sees it, with names and values known only at run time. */
interface UntypedDriver {
  methods: Record<string, ((...values: Value[]) => MethodResult) | undefined>;
  enterSafeState?: () => void;
  bus?: I2cBus | SpiBus;
}

type UntypedFactory = (options: object, context: DriverContext) => UntypedDriver;

/** A declaration of the config block whose `bus` option is the open bus. */
interface ResolvedConfig {
  name: string;
  type: string;
  /** Every parameter of the catalog entry. An omitted optional one is null. */
  options: Record<string, Value | Peripheral>;
}

/** One open declaration of the config block. */
export class Peripheral {
  constructor(
    private readonly driver: UntypedDriver,
    private readonly context: DriverContext,
  ) {}

  getBus(): UntypedDriver['bus'] {
    return this.driver.bus;
  }

  /** `values` are validated and in catalog order. A hardware failure is a `DriverFault`. */
  callMethod(methodName: string, values: Value[]): Value | Promise<Value> {
    const method = this.driver.methods[methodName];
    if (!method) throw new Error(`methodName must be in the catalog, got "${methodName}"`);
    const result = method(...values);
    return result instanceof Promise ? result.then((value) => value ?? null) : (result ?? null);
  }

  enterSafeState(): void {
    this.driver.enterSafeState?.();
  }

  /** Leaves the outputs in their safe state. Pending calls never settle. Close a bus last. */
  close(): void {
    try {
      this.enterSafeState();
    } finally {
      this.context.close();
    }
  }
}

/** A missing part does not fail here but in each call, until it is plugged in again. */
export function openPeripheral(config: ResolvedConfig, host: PeripheralHost): Peripheral {
  // The runner has validated the options against the catalog, from which the drivers' types derive.
  const createDriver = (DRIVER_FACTORIES as unknown as Record<string, UntypedFactory>)[config.type];
  if (!createDriver) throw new Error(`type must be in the catalog, got "${config.type}"`);
  const options = Object.entries(config.options).map(
    ([name, value]) => [name, value instanceof Peripheral ? value.getBus() : value] as const,
  );
  const context = new DriverContext(config.name, host);
  try {
    const peripheral = new Peripheral(createDriver(Object.fromEntries(options), context), context);
    peripheral.enterSafeState();
    return peripheral;
  } catch (error) {
    context.close();
    throw context.createFault('peripheral-unavailable', { reason: String(error) });
  }
}
