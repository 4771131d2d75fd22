import type { DriverFaultCode, ErrorParameters } from '@tinwire/language/board';
import type { Hardware } from '../hardware/hardware';
import type { Closable } from '../hardware/io';
import type { Timer } from '../hardware/system';
import { TimerGroup } from '../hardware/timerGroup';
import { DriverFault } from './driverFault';

/** How many events wait for a handler that is running. Further ones are dropped. */
export const MAX_QUEUED_EVENT_COUNT = 16;

export interface PeripheralHost extends Pick<Hardware, 'io' | 'clock' | 'files' | 'encoding'> {
  onEvent: (peripheralName: string, eventName: string) => void;
}

/** What one driver may use. It releases the driver's timers and pins, so drivers have no `close`. */
export class DriverContext {
  readonly io: Hardware['io'];
  readonly files: Hardware['files'];
  readonly encoding: Hardware['encoding'];
  private readonly resources: Closable[] = [];
  private readonly timers: TimerGroup;

  constructor(
    private readonly name: string,
    private readonly host: PeripheralHost,
  ) {
    this.io = host.io;
    this.files = host.files;
    this.encoding = host.encoding;
    this.timers = new TimerGroup(host.clock);
  }

  /** Closes `resource` with the peripheral, in the reverse order of registration. */
  addResource<Resource extends Closable>(resource: Resource): Resource {
    this.resources.push(resource);
    return resource;
  }

  getUptimeMs(): number {
    return this.host.clock.getUptimeMs();
  }

  /** The callback never runs after `close`. */
  setTimeout(callback: () => void, delayMs: number): Timer {
    return this.timers.setTimeout(callback, delayMs);
  }

  /** Never resolves after `close`, so an interrupted measurement does not touch a released bus. */
  sleep(durationMs: number): Promise<void> {
    return new Promise((resolve) => this.setTimeout(resolve, durationMs));
  }

  emitEvent(eventName: string): void {
    this.host.onEvent(this.name, eventName);
  }

  createFault(code: DriverFaultCode, parameters?: ErrorParameters): DriverFault {
    return new DriverFault(code, { name: this.name, ...parameters });
  }

  close(): void {
    this.timers.close();
    for (const resource of this.resources.splice(0).reverse()) resource.close();
  }
}
