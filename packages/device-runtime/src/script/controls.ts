import { createTypeError, getValueKind, RuntimeError, type Value } from '@tinwire/language/board';
import type { ControlValue, VariableDeclaration } from '@tinwire/protocol';
import { describeError } from './errors';
import { StoredMap } from './storedMap';
import type { ScriptHost } from './types';
import { getVariableType, type Variables } from './variables';

export interface ControlDefinition extends Pick<
  VariableDeclaration,
  'min' | 'max' | 'step' | 'unit'
> {
  initialValue: ControlValue;
  isPersistent: boolean;
}

interface Control {
  value: ControlValue;
  readonly isPersistent: boolean;
  readonly declaration: VariableDeclaration;
}

interface ControlsOptions {
  host: ScriptHost;
  variables: Variables;
  /** Each control's value is mirrored here, where the script reads it. */
  globals: Map<string, Value>;
  onChange: (key: string) => void;
}

/** The variables that both the script and the dashboard write. */
export class Controls {
  private readonly controls = new Map<string, Control>();
  private readonly storedValues: StoredMap<ControlValue>;

  constructor(private readonly options: ControlsOptions) {
    this.storedValues = new StoredMap(options.host.values, 'controls');
  }

  declareControl(key: string, command: string, definition: ControlDefinition): void {
    const { initialValue, isPersistent, ...range } = definition;
    const declaration = { key, type: getVariableType(initialValue), ...range, writable: true };
    this.options.variables.declareVariable(command, declaration);

    const control = { value: initialValue, isPersistent, declaration };
    if (!isPersistent) this.storedValues.removeWhere((storedKey) => storedKey === key);
    const storedValue = this.storedValues.get(key);
    this.controls.set(key, control);
    this.applyValue(control, acceptsValue(control, storedValue) ? storedValue : initialValue);
  }

  getValue(key: string): ControlValue | undefined {
    return this.controls.get(key)?.value;
  }

  getValues(): Map<string, ControlValue> {
    return new Map(Array.from(this.controls, ([key, { value }]) => [key, value]));
  }

  /** An assignment in the script. Returns false when `key` is not a control. */
  assignFromScript(key: string, value: Value): boolean {
    const control = this.controls.get(key);
    if (!control) return false;
    if (!acceptsValue(control, value)) throw createTypeError(value, getValueKind(control.value));
    this.changeValue(control, value);
    return true;
  }

  /** A tile may predate the running script, so a value of another type is ignored. */
  assignFromDashboard(key: string, value: ControlValue): ControlValue | undefined {
    const control = this.controls.get(key);
    if (control && acceptsValue(control, value)) this.changeValue(control, value);
    return control?.value;
  }

  private changeValue(control: Control, value: ControlValue): void {
    const { key } = control.declaration;
    const previousValue = control.value;
    this.applyValue(control, value);
    if (control.value === previousValue) return;
    if (control.isPersistent) this.storeValue(key, control.value);
    this.options.onChange(key);
  }

  /** The values of earlier scripts are kept for a rollback, and evicted when the store is full. */
  private storeValue(key: string, value: ControlValue): void {
    if (this.storedValues.set(key, value)) return;
    this.storedValues.removeWhere((storedKey) => !this.controls.has(storedKey));
    if (this.storedValues.set(key, value)) return;
    this.options.host.reportWarning(describeError(new RuntimeError('storage-full', { key })));
  }

  private applyValue(control: Control, value: ControlValue): void {
    const { key, min = -Infinity, max = Infinity } = control.declaration;
    const clamped = typeof value === 'number' ? Math.min(Math.max(value, min), max) : value;
    this.options.variables.publishValue(key, clamped);
    this.options.globals.set(key, clamped);
    control.value = clamped;
  }
}

function acceptsValue(control: Control, value: Value | undefined): value is ControlValue {
  return typeof value === typeof control.value;
}
