import { expect, test } from 'vitest';
import { listScriptEntries } from './scriptEntries';
import { getSaveState, getScriptStatus } from './scriptStatus';

const ADDRESS = { deviceId: 'device', filename: 'main.tin' };
const DRAFT = { ...ADDRESS, content: 'draft', baseRevision: 1 };

function createInputs({ script, device, drafts = [], submissions = [], ...flags }) {
  const scripts = [
    { ...ADDRESS, content: 'saved', revision: 1, deployState: 'running', ...script },
  ];
  return {
    entry: listScriptEntries('device', { scripts, drafts, submissions })[0],
    device: { status: 'online', scriptName: 'main.tin', scriptState: 'running', ...device },
    isOnline: true,
    ...flags,
  };
}

test.each([
  ['running', 'the board runs the saved text', {}],
  ['edited', 'the active script has a draft', { drafts: [DRAFT] }],
  ['edited', 'the active script was saved but not sent', { script: { deployState: 'draft' } }],
  ['draft', 'the board runs another script', { device: { scriptName: 'other.tin' } }],
  ['stopped', 'the script was stopped', { device: { scriptState: 'stopped' } }],
  ['deviceOffline', 'the board went offline with it', { device: { status: 'offline' } }],
  [
    'waitingForDevice',
    'the server holds a send for an offline board',
    { script: { deployState: 'sending' }, device: { status: 'offline' } },
  ],
  [
    'waitingForNetwork',
    'a send is queued offline',
    { submissions: [{ ...DRAFT, action: 'send' }], isOnline: false },
  ],
  [
    'rejected',
    'the server refused a save',
    { submissions: [{ ...DRAFT, action: 'save', rejectionCode: 'too-large' }] },
  ],
  ['storageFailed', 'its draft could not be written', { drafts: [DRAFT], hasWriteError: true }],
  [
    'conflict',
    'it was saved elsewhere under a draft',
    { drafts: [DRAFT], script: { revision: 2 } },
  ],
  [
    'edited',
    'the newer revision is its own save in flight',
    {
      drafts: [DRAFT],
      script: { revision: 2 },
      submissions: [{ ...DRAFT, content: 'saved', action: 'save' }],
    },
  ],
])('the status is %s when %s', (expectedKind, _condition, overrides) => {
  expect(getScriptStatus(createInputs(overrides)).kind).toBe(expectedKind);
});

test('a save made offline counts as saved on this device', () => {
  const submissions = [{ ...DRAFT, action: 'save' }];

  expect(getSaveState(createInputs({ drafts: [DRAFT], submissions, isOnline: false }))).toBe(
    'queued',
  );
});

test('text typed after a queued save is a draft again', () => {
  const submissions = [{ ...DRAFT, content: 'older', action: 'save' }];

  expect(getSaveState(createInputs({ drafts: [DRAFT], submissions }))).toBe('draft');
});
