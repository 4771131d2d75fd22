import type { Clock } from '@tinwire/device-runtime';
import { type PeripheralConfig, PeripheralHandle } from '@tinwire/language/board';
import { createPart } from './parts/createPart';
import type { Part, PartKind } from './parts/part';
import type { Readings } from './readings';

/** The parts that are wired to the board, by their names in the script. */
export class Circuit {
  private readonly scriptParts = new Map<string, Part>();
  private readonly attachedParts = new Map<string, Part>();
  private readonly disconnectedNames = new Set<string>();
  private connectedParts: Part[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly readings: Readings,
  ) {}

  wireScript(peripherals: readonly PeripheralConfig[]): void {
    this.scriptParts.clear();
    for (const config of peripherals) {
      const { bus } = config.options;
      const part = createPart(config, {
        bus: bus instanceof PeripheralHandle ? peripherals[bus.index] : undefined,
        readQuantity: (quantity) => this.readings.getValue(config.name, quantity),
        clock: this.clock,
      });
      if (part) this.scriptParts.set(config.name, part);
    }
    this.updateConnectedParts();
  }

  attachPart(name: string, part: Part): void {
    this.attachedParts.set(name, part);
    this.updateConnectedParts();
  }

  setConnected(name: string, isConnected: boolean): void {
    if (isConnected) this.disconnectedNames.delete(name);
    else this.disconnectedNames.add(name);
    this.updateConnectedParts();
  }

  findParts<Kind extends PartKind>(
    kind: Kind,
    pin: number | null,
  ): Extract<Part, { kind: Kind }>[] {
    return this.connectedParts.filter(
      (part): part is Extract<Part, { kind: Kind }> => part.kind === kind && part.pin === pin,
    );
  }

  private updateConnectedParts(): void {
    this.connectedParts = [...new Map([...this.scriptParts, ...this.attachedParts])]
      .filter(([name]) => !this.disconnectedNames.has(name))
      .map(([, part]) => part);
  }
}
