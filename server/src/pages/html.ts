import escapeHtml from 'escape-html';

/** Markup that is safe to send. Build it with the `html` tag. */
export class Html {
  constructor(readonly markup: string) {}
}

type Interpolation = Html | Interpolation[] | string | number | false | undefined;

function renderInterpolation(value: Interpolation): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderInterpolation).join('');
  if (value === false || value === undefined) return '';
  return escapeHtml(String(value));
}

/** Escapes every interpolated string. `false` and `undefined` render nothing, as in JSX. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderInterpolation)));
}
