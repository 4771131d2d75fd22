import { expect, test } from 'vitest';
import { loadLanguageModel } from './config';

test('there is no model unless one is configured', () => {
  expect(loadLanguageModel({ ASSISTANT_URL: '' })).toBeUndefined();
});

test.each([
  [{ ASSISTANT_URL: 'localhost:11434', ASSISTANT_MODEL: 'a' }, 'ASSISTANT_URL: must be a URL'],
  [{ ASSISTANT_URL: 'http://localhost:11434/v1' }, 'ASSISTANT_MODEL: must be set together'],
  [{ ASSISTANT_MODEL: 'a' }, 'ASSISTANT_MODEL: must be set together'],
])('names the problem with %j', (environment, expectedMessage) => {
  expect(() => loadLanguageModel(environment)).toThrow(expectedMessage);
});
