import i18next from 'i18next';
import { expect, test } from 'vitest';
import { editorTranslations } from '../translations';
import { describeStatus } from './describeStatus';

const t = await i18next.init({ resources: editorTranslations, lng: 'en', defaultNS: 'editor' });

test.each([
  ['unchanged', 'Nothing changed on the board'],
  ['rolled_back', 'went back to the last script'],
  ['stopped', 'in their safe state'],
])('a failure with the recovery %s says what the board did', (recovery, expectedText) => {
  const failure = { error: { code: 'script-exceeds-memory', parameters: {} }, recovery };

  expect(describeStatus({ kind: 'failed', failure }, t, 'en').description).toContain(expectedText);
});

test('a rejection with an unknown code says that the text is kept', () => {
  const status = { kind: 'rejected', action: 'save', code: 'newer-code' };

  expect(describeStatus(status, t, 'en').description).toContain('Your text is still here');
});
