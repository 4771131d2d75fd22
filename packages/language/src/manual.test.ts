import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { checkScript } from './checker/checkScript';

const manual = readFileSync(new URL('../../../docs/language.md', import.meta.url), 'utf8');
const scripts = [...manual.matchAll(/```tin\r?\n(.*?)```/gs)].map(([, script]) => script);

test.each(scripts)('script %# of docs/language.md has no error and no warning', (script) => {
  expect(checkScript(script, 'S3')).toEqual([]);
});
