/** Returns the FILE argument of a command. Throws unless there is exactly one. */
export function getScriptPath(positionals: string[]): string {
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) {
    throw new Error(`expected one FILE, got ${positionals.length}`);
  }
  return path;
}
