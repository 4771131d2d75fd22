import { PERIPHERAL_ALIASES } from '../catalog/aliases';
import { formatLiteral } from '../catalog/formatLiteral';
import { findOwn } from '../catalog/lookup';
import { PERIPHERALS } from '../catalog/peripherals';
import type {
  BusKind,
  BusParameter,
  ChipResource,
  ParameterDefinition,
  PeripheralDefinition,
} from '../catalog/types';
import { findNearestName } from '../findNearestName';
import type { CallExpression, Identifier, PeripheralDeclaration } from '../parser/ast';
import { abbreviateText } from '../parser/parseError';
import { bindArguments, checkArgument, type Binding, type TypedArgument } from './arguments';
import { CHIP_PROFILES, PWM_TIMER_COUNT } from './chips';
import type { CheckContext } from './context';
import { createReplacement } from './diagnostic';
import { resolveVariable } from './names';
import { checkPins } from './pins';
import { isPeripheralType } from './scope';

type ConfigBinding = Binding<ParameterDefinition>;

/** Excludes labels such as `D4`, whose GPIO number differs between boards. */
const GPIO_NAME_PATTERN = /^(?:gp)?io_?(\d+)$/i;

const BUS_DECLARATIONS: Readonly<Record<BusKind, string>> = {
  i2c: 'bus = i2c(sda: …, scl: …)',
  spi: 'bus = spi(sck: …, mosi: …, miso: …)',
  uart: 'bus = uart(rx: …, tx: …)',
};

/** What the lines above have declared. */
interface ConfigState {
  /** The names of the given arguments of each peripheral whose line has no mistake. */
  readonly argumentNames: Map<string, string[]>;
  /** Keyed by bus name and address. */
  readonly addressOwners: Map<string, Identifier>;
  readonly resourceCounts: Map<ChipResource, number>;
  /** One entry for each timer: its frequency, or the name of the peripheral that varies it. */
  readonly pwmTimers: Set<number | string>;
}

export function checkConfig(context: CheckContext, declarations: readonly PeripheralDeclaration[]) {
  const state: ConfigState = {
    argumentNames: new Map(),
    addressOwners: new Map(),
    resourceCounts: new Map(),
    pwmTimers: new Set(),
  };
  for (const { name } of declarations) context.globalLines.set(name.name, name.line);
  const supported = declarations.filter((declaration) =>
    checkDeclaration(context, state, declaration),
  );
  checkPins(context, supported);
}

/** Returns whether the chip has such a peripheral. */
function checkDeclaration(
  context: CheckContext,
  state: ConfigState,
  declaration: PeripheralDeclaration,
): boolean {
  const { callee } = declaration.call;
  const type = callee.name;
  if (!isPeripheralType(type)) {
    const alias = findOwn(PERIPHERAL_ALIASES, type);
    const suggestion = alias ?? findNearestName(type, Object.keys(PERIPHERALS));
    context.reportUnknownName('unknown-peripheral', callee, suggestion);
    context.suppressedNames.add(declaration.name.name);
    return false;
  }
  const definition: PeripheralDefinition = PERIPHERALS[type];
  const isSupported = definition.chips?.includes(context.chip) ?? true;
  if (isSupported) {
    checkOptions(context, state, declaration, definition);
    claimResources(context, state, callee, definition);
  } else {
    context.reportName('unsupported-peripheral', callee, { chip: context.chip });
  }
  context.declareVariable(declaration.name, type, 'peripheral');
  return isSupported;
}

function checkOptions(
  context: CheckContext,
  state: ConfigState,
  { name, call }: PeripheralDeclaration,
  definition: PeripheralDefinition,
): void {
  const missingBus = findMissingBus(context, call, definition);
  if (missingBus) {
    const declaration = BUS_DECLARATIONS[missingBus];
    return context.reportName('missing-argument/bus', call.callee, { declaration });
  }
  const findingCount = context.findings.length;
  const typedArguments = call.arguments.map(({ name, value }): TypedArgument => {
    const type = value.kind === 'literal' && value.type !== 'null' ? value.type : 'any';
    return { name, node: value, type };
  });
  const typedCall = { callee: call.callee, arguments: typedArguments };
  const bindings = bindArguments(context, typedCall, definition.parameters);
  for (const binding of bindings) checkOption(context, state, binding);
  if (context.findings.length > findingCount) return;

  const given = bindings.filter(({ argument }) => !isNull(argument));
  state.argumentNames.set(
    name.name,
    given.map(({ parameter }) => parameter.name),
  );
  claimAddress(context, state, name, definition, given);
  claimPwmTimer(context, state, name, definition, given);
}

/** The bus that a part needs, if none is declared above and no argument of `call` names one. */
function findMissingBus(
  context: CheckContext,
  call: CallExpression,
  { parameters }: PeripheralDefinition,
): BusKind | undefined {
  const [parameter] = parameters;
  if (parameter?.type !== 'bus') return undefined;
  const hasBusName = call.arguments.some(
    ({ value }) =>
      value.kind === 'identifier' &&
      (value.name !== parameter.bus || context.globalLines.has(value.name)),
  );
  if (hasBusName) return undefined;
  const hasBus = [...context.scope.variables.values()].some(({ type }) => type === parameter.bus);
  return hasBus ? undefined : parameter.bus;
}

function isNull({ node }: TypedArgument): boolean {
  return node.kind === 'literal' && node.value === null;
}

function checkOption(context: CheckContext, state: ConfigState, binding: ConfigBinding): void {
  const { parameter, argument } = binding;
  if (isNull(argument) && parameter.default === null) return;
  if (parameter.type === 'bus') return checkBus(context, state, parameter, argument);
  if (argument.node.kind !== 'literal' || isNull(argument)) {
    const pin = GPIO_NAME_PATTERN.exec(context.source.getText(argument.node))?.[1];
    const fix = pin ? createReplacement(argument.node, pin) : undefined;
    return context.report('config-not-literal', argument.node, { argument: parameter.name }, fix);
  }
  const { name } = parameter;
  checkArgument(context, {
    argument,
    parameter: parameter.type === 'pin' ? { name, type: 'number' } : parameter,
  });
}

function checkBus(
  context: CheckContext,
  state: ConfigState,
  { bus, requiredPin }: BusParameter,
  { node }: TypedArgument,
): void {
  if (node.kind !== 'identifier') return context.report('type-mismatch/bus', node, { bus });
  const type = resolveVariable(context, node)?.type ?? 'any';
  if (type !== bus && type !== 'any') return context.report('type-mismatch/bus', node, { bus });
  if (requiredPin && state.argumentNames.get(node.name)?.includes(requiredPin) === false) {
    context.reportName('missing-argument/bus-pin', node, { argument: requiredPin });
  }
}

/** Without an argument, `node` is undefined and `value` is the default of `parameter`. */
function getNumberArgument(parameter: ParameterDefinition, bindings: readonly ConfigBinding[]) {
  const node = bindings.find((binding) => binding.parameter === parameter)?.argument.node;
  return { node, value: Number(node?.kind === 'literal' ? node.value : parameter.default) };
}

function claimAddress(
  context: CheckContext,
  state: ConfigState,
  name: Identifier,
  { parameters }: PeripheralDefinition,
  bindings: readonly ConfigBinding[],
): void {
  const parameter = parameters.find((candidate) => candidate.name === 'address');
  const bus = bindings.find((binding) => binding.parameter.type === 'bus')?.argument.node;
  if (!parameter || bus?.kind !== 'identifier') return;

  const { node, value } = getNumberArgument(parameter, bindings);
  const address = formatLiteral(value, parameter);
  const key = `${bus.name} ${address}`;
  const owner = state.addressOwners.get(key);
  if (owner) {
    const first = { firstName: abbreviateText(owner.text), firstLine: owner.line };
    context.report('duplicate-address', node ?? name, { address, ...first });
  } else {
    state.addressOwners.set(key, name);
  }
}

function claimPwmTimer(
  context: CheckContext,
  { pwmTimers }: ConfigState,
  name: Identifier,
  { parameters, pwmFrequency }: PeripheralDefinition,
  bindings: readonly ConfigBinding[],
): void {
  if (pwmFrequency === undefined) return;
  const parameter = parameters.find((candidate) => candidate.name === 'frequency');
  const argument = parameter && getNumberArgument(parameter, bindings);
  const key = pwmFrequency === 'variable' ? name.name : (argument?.value ?? pwmFrequency);
  if (pwmTimers.has(key) || pwmTimers.size < PWM_TIMER_COUNT) {
    pwmTimers.add(key);
  } else {
    const range = argument?.node ?? name;
    context.report('limit-exceeded/pwm-frequencies', range, { limit: PWM_TIMER_COUNT });
  }
}

function claimResources(
  context: CheckContext,
  { resourceCounts }: ConfigState,
  callee: Identifier,
  { resources = {} }: PeripheralDefinition,
): void {
  const { chip } = context;
  for (const [resource, count] of Object.entries(resources) as [ChipResource, number][]) {
    const total = (resourceCounts.get(resource) ?? 0) + count;
    const limit = CHIP_PROFILES[chip].resources[resource];
    if (total > limit) {
      return context.report('limit-exceeded/resource', callee, { chip, resource, limit });
    }
    resourceCounts.set(resource, total);
  }
}
