import type { VariableTile } from '../api/tiles';
import { countFractionDigits } from '../format/fractionDigits';

export interface SliderRange {
  min: number;
  max: number;
  step: number;
}

/** Without a declared step, a slider moves in whole numbers, or finer to have 100 steps. */
export function getSliderRange({ variable, step }: VariableTile): SliderRange {
  const min = variable.min ?? 0;
  const max = variable.max ?? 100;
  const defaultExponent = Math.min(0, Math.floor(Math.log10((max - min) / 100)));
  return { min, max, step: step ?? (Number(`1e${defaultExponent}`) || 1) };
}

/** The nearest of `min`, `min + step`, ... that is at most `max`, free of binary rounding error. */
export function roundToStep(value: number, { min, max, step }: SliderRange): number {
  const fractionDigits = Math.max(countFractionDigits(min), countFractionDigits(step));
  const getStepValue = (index: number) => Number((min + index * step).toFixed(fractionDigits));
  const stepIndex = Math.round((Math.min(Math.max(value, min), max) - min) / step);
  return getStepValue(getStepValue(stepIndex) > max ? stepIndex - 1 : stepIndex);
}
