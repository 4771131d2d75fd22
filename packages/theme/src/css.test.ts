import { expect, test } from 'vitest';
import { createThemeCss } from './css';

test('names custom properties in kebab case', () => {
  expect(createThemeCss()).toContain('--color-text-primary:#1D1A17;');
});

test('writes dimensions in pixels', () => {
  expect(createThemeCss()).toContain('--radius-lg:14px;');
});
