import { PERIPHERAL_ALIASES } from '../catalog/aliases';
import { findOwn } from '../catalog/lookup';
import { PERIPHERALS } from '../catalog/peripherals';
import type {
  BusKind,
  BusParameter,
  ParameterDefinition,
  PeripheralDefinition,
} from '../catalog/types';
import { findNearestName } from '../findNearestName';
import type { CallExpression, PeripheralDeclaration } from '../parser/ast';
import { bindArguments, checkArgument, type Binding, type TypedArgument } from './arguments';
import type { CheckContext } from './context';
import { createReplacement } from './diagnostic';
import { HardwareUsage, type ValidPeripheral } from './hardwareUsage';
import { resolveVariable } from './names';
import { checkPins } from './pins';
import { isPeripheralType } from './scope';

/** Excludes labels such as `D4`, whose GPIO number differs between boards. */
const GPIO_NAME_PATTERN = /^(?:gp)?io_?(\d+)$/i;

const BUS_DECLARATIONS: Readonly<Record<BusKind, string>> = {
  i2c: 'bus = i2c(sda: …, scl: …)',
  spi: 'bus = spi(sck: …, mosi: …, miso: …)',
};

/** What the lines above have declared. */
interface ConfigState {
  /** Keyed by name. */
  readonly validPeripherals: Map<string, ValidPeripheral>;
  readonly hardware: HardwareUsage;
}

export function checkConfig(context: CheckContext, declarations: readonly PeripheralDeclaration[]) {
  const state: ConfigState = { validPeripherals: new Map(), hardware: new HardwareUsage(context) };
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
    checkConfigArguments(context, state, declaration, definition);
    state.hardware.claimResources(callee, definition);
  } else {
    context.reportName('unsupported-peripheral', callee, { chip: context.chip });
  }
  context.declareVariable(declaration.name, type, 'peripheral');
  return isSupported;
}

function checkConfigArguments(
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
  for (const binding of bindings) checkConfigArgument(context, state, binding);
  if (context.findings.length > findingCount) return;

  const entries = bindings
    .filter(({ argument }) => !isNull(argument))
    .map(({ parameter, argument }) => [parameter.name, argument.node] as const);
  const peripheral = { name, definition, arguments: new Map(entries) };
  state.validPeripherals.set(name.name, peripheral);
  state.hardware.claimConfiguredHardware(peripheral);
}

/** The kind of bus that `call` requires, if none is declared above and no argument names one. */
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

function checkConfigArgument(
  context: CheckContext,
  state: ConfigState,
  { parameter, argument }: Binding<ParameterDefinition>,
): void {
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
  const busArguments = state.validPeripherals.get(node.name)?.arguments;
  if (requiredPin && busArguments && !busArguments.has(requiredPin)) {
    context.reportName('missing-argument/bus-pin', node, { argument: requiredPin });
  }
}
