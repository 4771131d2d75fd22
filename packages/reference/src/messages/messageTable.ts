import type { Locale, MessageParameters } from '@tinwire/protocol';

/** The text of each code in every locale. `{name}` in a text stands for the parameter `name`. */
export type MessageTable<Code extends string> = Record<Code, Record<Locale, string>>;

export function interpolateParameters(template: string, parameters: MessageParameters): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) =>
    String(parameters[name] ?? placeholder),
  );
}
