import { readFileSync } from 'node:fs';
import { exampleSchema, type Example } from '@tinwire/protocol';

// Resolves to the repository's examples/ from both src/ and dist/.
const EXAMPLES_DIRECTORY = new URL('../../examples/', import.meta.url);

const indexSchema = exampleSchema.omit({ source: true }).array();

function readExampleFile(filename: string): string {
  return readFileSync(new URL(filename, EXAMPLES_DIRECTORY), 'utf8');
}

export function readExampleSource(id: string): string {
  return readExampleFile(`${id}.tin`);
}

export function loadExamples(): Example[] {
  const entries = indexSchema.parse(JSON.parse(readExampleFile('index.json')));
  return entries.map((entry) => ({ ...entry, source: readExampleSource(entry.id) }));
}
