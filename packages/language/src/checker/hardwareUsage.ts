import { formatLiteral } from '../catalog/formatLiteral';
import type { ChipResource, PeripheralDefinition } from '../catalog/types';
import type { Expression, Identifier } from '../parser/ast';
import { abbreviateText } from '../parser/parseError';
import { CHIP_PROFILES, PWM_TIMER_COUNT } from './chips';
import type { CheckContext } from './context';

/** A line of the config block whose arguments are valid. */
export interface ValidPeripheral {
  readonly name: Identifier;
  readonly definition: PeripheralDefinition;
  /** The given arguments other than `null`, by parameter name. */
  readonly arguments: ReadonlyMap<string, Expression>;
}

interface SpiBusUsage {
  readonly limit: number;
  deviceCount: number;
}

/** Tracks the hardware that the config block occupies, and reports each claim that cannot be met. */
export class HardwareUsage {
  private readonly resourceCounts = new Map<ChipResource, number>();
  /** Keyed by bus name and address. */
  private readonly addressOwners = new Map<string, Identifier>();
  /** One entry for each timer: its frequency, or the name of the peripheral that varies it. */
  private readonly pwmTimers = new Set<number | string>();
  /** Keyed by bus name. */
  private readonly spiBuses = new Map<string, SpiBusUsage>();

  constructor(private readonly context: CheckContext) {}

  /** Claims what every peripheral of `type` occupies, whatever its arguments. */
  claimResources(type: Identifier, { resources = {} }: PeripheralDefinition): void {
    const { chip } = this.context;
    for (const [resource, count] of Object.entries(resources) as [ChipResource, number][]) {
      const total = (this.resourceCounts.get(resource) ?? 0) + count;
      const limit = CHIP_PROFILES[chip].resources[resource];
      if (total > limit) {
        return this.context.report('limit-exceeded/resource', type, { chip, resource, limit });
      }
      this.resourceCounts.set(resource, total);
    }
  }

  /** Claims what the arguments of `peripheral` select. */
  claimConfiguredHardware(peripheral: ValidPeripheral): void {
    if (peripheral.definition.resources?.spi) this.addSpiBus(peripheral);
    const bus = peripheral.arguments.get('bus');
    if (bus?.kind === 'identifier') {
      this.claimAddress(peripheral, bus);
      this.claimChipSelect(bus);
    }
    this.claimPwmTimer(peripheral);
  }

  private addSpiBus(bus: ValidPeripheral): void {
    const limit = CHIP_PROFILES[this.context.chip].chipSelectCounts[this.spiBuses.size];
    // `claimResources` reports a bus for which the chip has no controller.
    if (limit === undefined) return;
    // The bus's own `cs` pin selects the device of its raw reads and writes.
    this.spiBuses.set(bus.name.name, { limit, deviceCount: bus.arguments.has('cs') ? 1 : 0 });
  }

  private claimChipSelect(bus: Identifier): void {
    const usage = this.spiBuses.get(bus.name);
    if (!usage) return;
    usage.deviceCount += 1;
    if (usage.deviceCount > usage.limit) {
      const parameters = { chip: this.context.chip, limit: usage.limit };
      this.context.reportName('limit-exceeded/spi-devices', bus, parameters);
    }
  }

  private claimAddress(peripheral: ValidPeripheral, bus: Identifier): void {
    const argument = findNumberArgument(peripheral, 'address');
    if (!argument) return;
    const address = formatLiteral(argument.value, argument.parameter);
    const key = `${bus.name} ${address}`;
    const owner = this.addressOwners.get(key);
    if (owner) {
      const parameters = { address, firstName: abbreviateText(owner.text), firstLine: owner.line };
      this.context.report('duplicate-address', argument.range, parameters);
    } else {
      this.addressOwners.set(key, peripheral.name);
    }
  }

  private claimPwmTimer(peripheral: ValidPeripheral): void {
    const { name, definition } = peripheral;
    const { pwmFrequency } = definition;
    if (pwmFrequency === undefined) return;
    const argument = findNumberArgument(peripheral, 'frequency');
    const key = pwmFrequency === 'variable' ? name.name : (argument?.value ?? pwmFrequency);
    if (this.pwmTimers.has(key) || this.pwmTimers.size < PWM_TIMER_COUNT) {
      this.pwmTimers.add(key);
    } else {
      const range = argument?.range ?? name;
      this.context.report('limit-exceeded/pwm-frequencies', range, { limit: PWM_TIMER_COUNT });
    }
  }
}

/** An omitted argument has the parameter's default, and the range of the peripheral's name. */
function findNumberArgument(peripheral: ValidPeripheral, parameterName: string) {
  const parameter = peripheral.definition.parameters.find(({ name }) => name === parameterName);
  if (!parameter) return undefined;
  const node = peripheral.arguments.get(parameterName);
  const value = Number(node?.kind === 'literal' ? node.value : parameter.default);
  return { parameter, value, range: node ?? peripheral.name };
}
