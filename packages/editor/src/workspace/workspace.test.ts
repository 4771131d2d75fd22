import { ApiError } from '@tinwire/client';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { importScript, replaceScript } from '../scripts/importScript';
import {
  cancelSend,
  createScript,
  editScript,
  followRename,
  resolveConflict,
  submitScript,
} from '../scripts/scriptActions';
import { hasConflict } from '../scripts/scriptEntries';
import {
  createMemoryStorage,
  DEVICE_ID,
  FakeScriptApi,
  startWorkspace,
} from '../testing/testWorkspace';

const NETWORK_ERROR = new ApiError('network-error', 'No connection');
const MAIN = { deviceId: DEVICE_ID, filename: 'main.tin' };

let api, storage, workspace;

beforeEach(async () => {
  vi.useFakeTimers();
  api = new FakeScriptApi();
  api.storeScript('main.tin', 'saved');
  storage = createMemoryStorage();
  workspace = await startWorkspace(api, storage);
  await fetchEntry();
});

afterEach(() => vi.useRealTimers());

async function fetchEntry(filename = 'main.tin') {
  await vi.advanceTimersByTimeAsync(0);
  return (await workspace.fetchEntries(DEVICE_ID)).find((entry) => entry.filename === filename);
}

async function typeContent(content) {
  editScript(workspace, await fetchEntry(), content);
}

async function submitContent(action, content) {
  await typeContent(content);
  submitScript(workspace, await fetchEntry(), action);
  await vi.advanceTimersByTimeAsync(0);
}

async function restartApp(userId) {
  await vi.advanceTimersByTimeAsync(0);
  workspace.stop();
  workspace = await startWorkspace(api, storage, userId);
}

async function restoreConnection() {
  api.error = null;
  await vi.advanceTimersByTimeAsync(5_000);
}

describe('a draft', () => {
  test('survives a restart', async () => {
    await typeContent('draft');
    await restartApp();

    expect((await fetchEntry()).content).toBe('draft');
  });

  test('survives a corrupt entry beside it', async () => {
    await storage.setItem('tinwire.editor/user/drafts/corrupt', '{');
    await typeContent('draft');
    await restartApp();

    expect((await fetchEntry()).content).toBe('draft');
  });

  test('is hidden from another user', async () => {
    await typeContent('draft');
    await restartApp('other-user');

    expect((await fetchEntry()).content).toBe('saved');
  });

  test('ends when the text is changed back', async () => {
    await typeContent('draft');
    await typeContent('saved');

    expect((await fetchEntry()).hasDraft).toBe(false);
  });

  test('ends when it is saved', async () => {
    await submitContent('save', 'draft');

    expect(await fetchEntry()).toMatchObject({ content: 'draft', hasDraft: false });
  });

  test('keeps what was typed while a save was in flight', async () => {
    await typeContent('first');
    const entry = await fetchEntry();

    submitScript(workspace, entry, 'save');
    editScript(workspace, entry, 'second');

    expect(await fetchEntry()).toMatchObject({ content: 'second', baseRevision: 2 });
  });

  test('is not stored again when its text is unchanged', async () => {
    await typeContent('draft');
    const setItem = vi.spyOn(storage, 'setItem');

    await typeContent('draft');

    expect(setItem).not.toHaveBeenCalled();
  });

  test('follows its script to a new name', async () => {
    await typeContent('draft');

    followRename(workspace, MAIN, 'garden.tin');

    expect(workspace.drafts.getValues()).toMatchObject([
      { filename: 'garden.tin', content: 'draft' },
    ]);
  });

  test('is not overwritten by the draft of a script that takes its name', async () => {
    await typeContent('draft');
    createScript(workspace, { deviceId: DEVICE_ID, filename: 'garden.tin', content: 'new' });

    followRename(workspace, MAIN, 'garden.tin');

    expect(workspace.drafts.getValues()).toMatchObject([{ content: 'draft' }, { content: 'new' }]);
  });

  test('outlives the deletion of its script elsewhere', async () => {
    await typeContent('draft');
    api.scripts.clear();

    expect(await fetchEntry()).toMatchObject({ content: 'draft', baseRevision: null });
  });
});

describe('unreadable storage', () => {
  test('does not keep the saved scripts from opening', async () => {
    vi.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Database is corrupt'));

    await restartApp();

    expect((await fetchEntry()).content).toBe('saved');
  });

  test('leaves a draft unchanged when its entry is reloaded', async () => {
    await typeContent('draft');
    const storageKey = `tinwire.editor/user/drafts/${DEVICE_ID}/main.tin`;
    await storage.setItem(storageKey, '{');

    await workspace.reloadEntry(storageKey);

    expect((await fetchEntry()).content).toBe('draft');
  });
});

describe('a send that was queued offline', () => {
  beforeEach(async () => {
    api.error = NETWORK_ERROR;
    await submitContent('send', 'queued');
  });

  test('is delivered once after a restart', async () => {
    await restartApp();
    await restoreConnection();

    expect(api.sentContents).toEqual(['queued']);
  });

  test('survives an expired session', async () => {
    api.error = new ApiError('unauthorized', 'No valid tokens are stored', 401);
    await restartApp();
    await vi.advanceTimersByTimeAsync(0);
    await restoreConnection();

    expect(api.sentContents).toEqual(['queued']);
  });

  test('is not delivered for another user', async () => {
    await restartApp('other-user');
    await restoreConnection();

    expect(api.sentContents).toEqual([]);
  });

  test('can be cancelled', async () => {
    await cancelSend(workspace, await fetchEntry());
    await restoreConnection();

    expect(api.sentContents).toEqual([]);
  });

  test('is superseded by a send of another script', async () => {
    createScript(workspace, { deviceId: DEVICE_ID, filename: 'other.tin', content: 'newer' });
    submitScript(workspace, await fetchEntry('other.tin'), 'send');
    await restoreConnection();

    expect(api.sentContents).toEqual(['newer']);
  });

  test('does not carry text that was saved after it', async () => {
    await submitContent('save', 'unfinished');
    await restoreConnection();

    expect(api.sentContents).toEqual(['queued']);
  });

  test('does not conflict with a save that follows it', async () => {
    await submitContent('save', 'unfinished');
    await restoreConnection();

    expect(api.scripts.get('main.tin').content).toBe('unfinished');
  });

  test('is held back when the script changed elsewhere', async () => {
    api.storeScript('main.tin', 'remote');
    await restoreConnection();

    expect((await fetchEntry()).submissions).toMatchObject([{ rejectionCode: 'script-conflict' }]);
  });
});

describe('a change on both sides', () => {
  beforeEach(async () => {
    await typeContent('local');
    api.storeScript('main.tin', 'remote');
  });

  test('is a conflict', async () => {
    expect(hasConflict(await fetchEntry())).toBe(true);
  });

  test('is no conflict when the texts are equal', async () => {
    api.storeScript('main.tin', 'local');

    expect(hasConflict(await fetchEntry())).toBe(false);
  });

  test.each([
    ['local', { 'main.tin': 'local' }],
    ['remote', { 'main.tin': 'remote' }],
    ['both', { 'main.tin': 'remote', 'main-2.tin': 'local' }],
  ])('resolved as %s leaves %j', async (choice, expectedContents) => {
    const entry = await fetchEntry();

    resolveConflict(workspace, entry, choice, [entry]);

    const entries = (await workspace.fetchEntries(DEVICE_ID)).filter((item) => !hasConflict(item));
    expect(Object.fromEntries(entries.map((item) => [item.filename, item.content]))).toEqual(
      expectedContents,
    );
  });
});

describe('text from outside the editor', () => {
  test('replaces a script that has no draft', async () => {
    await replaceScript(workspace, { ...MAIN, content: 'fixed' });

    expect(await workspace.fetchEntries(DEVICE_ID)).toMatchObject([{ content: 'fixed' }]);
  });

  test('moves the draft that it replaces to a copy', async () => {
    await typeContent('draft');

    const backupFilename = await replaceScript(workspace, { ...MAIN, content: 'fixed' });

    expect((await fetchEntry(backupFilename)).content).toBe('draft');
  });

  test('opens as a copy when its name is taken by other text', async () => {
    expect(await importScript(workspace, { ...MAIN, content: 'other' })).toBe('main-2.tin');
  });

  test('opens the same copy the second time', async () => {
    await importScript(workspace, { ...MAIN, content: 'one\r\ntwo' });

    expect(await importScript(workspace, { ...MAIN, content: 'one\r\ntwo' })).toBe('main-2.tin');
  });

  test('opens the draft of the saved script that it equals', async () => {
    await typeContent('draft');

    expect(await importScript(workspace, { ...MAIN, content: 'saved' })).toBe('main.tin');
  });
});

describe('clearing a device', () => {
  test('leaves nothing of it in storage', async () => {
    api.error = NETWORK_ERROR;
    await submitContent('send', 'draft');
    workspace.openFilenames.set(DEVICE_ID, 'main.tin');
    workspace.commandHistories.set(DEVICE_ID, ['help']);

    workspace.clearDevice(DEVICE_ID);
    await vi.advanceTimersByTimeAsync(0);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('keeps the drafts of other devices', async () => {
    await typeContent('draft');

    workspace.clearDevice('other-device');

    expect((await fetchEntry()).content).toBe('draft');
  });
});
