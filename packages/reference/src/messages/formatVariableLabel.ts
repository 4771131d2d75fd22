/** Turns a key such as `fan_speed` into the label "Fan speed". */
export function formatVariableLabel(key: string): string {
  const words = key.replaceAll('_', ' ').trim() || key;
  return words.charAt(0).toUpperCase() + words.slice(1);
}
