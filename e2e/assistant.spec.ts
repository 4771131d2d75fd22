import type { Page } from '@playwright/test';
import { FAULTY_REPLIES } from '@tinwire/dev-server';
import { askQuestion, FAULTY_SCRIPT, getAnswers, modelTest, selectMode } from './pages/assistant';
import { getButton, getDialogButton, pressButton } from './pages/common';
import { chooseMenuItem, expectCode, getCode, replaceCode, saveElsewhere } from './pages/editor';
import type { Account } from './support/account';
import { expect, test } from './support/fixtures';

async function askFromEditor(app: Page, account: Account, draft: string) {
  const device = await account.createDevice();
  await saveElsewhere(account, device, 'print("saved")\n');
  await app.goto(`${device.path}/editor`);
  await replaceCode(app, draft);
  await pressButton(app, 'Ask assistant');
}

test('a suggested prompt gets a verified answer that names its source', async ({ app }) => {
  await app.goto('/assistant');

  await app.getByText('Blink an LED').click();

  await expect(getAnswers(app)).toHaveText(
    /From the reference, not from an AI model.*led\.set_state.*Verified against reference/s,
  );
});

test('Write uses the chip of the chosen board', async ({ app, account }) => {
  await account.createDevice({ name: 'Greenhouse' });
  await account.createDevice({ name: 'Cellar', chip: 'C6' });
  await app.goto('/assistant');
  await pressButton(app, 'Greenhouse');
  await app.getByRole('radio', { name: 'Cellar' }).click();

  await askQuestion(app, 'Watch my freezer');

  await expect(getAnswers(app)).toContainText('# Freezer monitor, for an ESP32-C6.');
});

test('Copy puts the script on the clipboard', async ({ app }) => {
  await app.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.goto('/assistant');
  await selectMode(app, 'Fix');
  await askQuestion(app, 'sleep(2)');

  await pressButton(app, 'Copy');

  await expect.poll(() => app.evaluate(() => navigator.clipboard.readText())).toBe('sleep(2s)');
});

test('inserting a script keeps the draft that was open', async ({ app, account }) => {
  await askFromEditor(app, account, 'print("draft")');
  await selectMode(app, 'Write');
  await askQuestion(app, 'Move a servo');

  await pressButton(app, 'Insert into editor');

  await expect(getCode(app)).toContainText('vent = servo(pin: 4)');
  await chooseMenuItem(app, 'main.tin');
  await expectCode(app, 'print("draft")');
});

test('Explain walks through the unsaved script of the Editor', async ({ app, account }) => {
  await askFromEditor(app, account, 'print("draft")');

  await pressButton(app, 'Explain main.tin');

  await expect(getAnswers(app)).toContainText('print("draft") Writes a line to the terminal');
});

test('Fix shows a diff before it corrects the unsaved script', async ({ app, account }) => {
  await askFromEditor(app, account, FAULTY_SCRIPT);
  await pressButton(app, 'Fix main.tin · 2 errors');

  await pressButton(app, 'Insert into editor');

  await expect(app.getByRole('dialog')).toContainText(/sleep\(2\).*sleep\(2s\)/);
  await getDialogButton(app, 'Apply changes').click();
  await expectCode(app, FAULTY_SCRIPT.replace('set_stat(', 'set_state(').replace('(2)', '(2s)'));
});

test('the conversation from another phone is shown', async ({ app, account }) => {
  await account.request('POST', '/assistant', { mode: 'explain', text: 'sleep' });

  await app.goto('/assistant');

  await expect(getAnswers(app)).toContainText('Waits before the next line');
});

test('clearing the conversation deletes it on the server', async ({ app, account }) => {
  await account.request('POST', '/assistant', { mode: 'explain', text: 'sleep' });
  await app.goto('/assistant');

  await pressButton(app, 'Clear conversation');
  await getDialogButton(app, 'Clear conversation').click();

  await app.getByText('What shall we build?').waitFor();
  expect(await account.fetchBody('/assistant/messages')).toEqual([]);
});

test('offline, a question cannot be sent', async ({ app }) => {
  await app.goto('/assistant');
  await app.getByRole('textbox').fill('Blink an LED');

  await app.context().setOffline(true);

  await app.getByText('The assistant needs a connection.').waitFor();
  await expect(getButton(app, 'Send')).toBeDisabled();
});

modelTest(
  'acceptance 11: an answer with a made-up command shows a warning that names it',
  async ({ app, model }) => {
    const reply = FAULTY_REPLIES.madeUpCommand;
    model.setReplies(reply, reply, reply);
    await app.goto('/assistant');

    await askQuestion(app, 'Make an LED breathe');

    await expect(getAnswers(app).getByRole('status')).toContainText('Unknown command: breathe_led');
    await expect(app.getByText('Verified against reference')).toBeHidden();
  },
);

modelTest(
  'the app does not take the server’s word that a script is verified',
  async ({ app, account, model, server }) => {
    const reply = '```tin\nsleep(2)\n```';
    model.setReplies(reply, reply, reply);
    await account.request('POST', '/assistant', { mode: 'write', text: 'Wait' });
    await server.context.database.execute('UPDATE chat_messages SET verified = true');

    await app.goto('/assistant');

    await expect(getAnswers(app)).toContainText('The script has an error on line 1.');
  },
);

modelTest('a refused question is kept for a retry', async ({ app, model }) => {
  model.setReplies(FAULTY_REPLIES.refusal, 'Gladly.');
  await app.goto('/assistant');
  await askQuestion(app, 'Open the gate');
  await app.getByText('The assistant declined this question.').waitFor();

  await pressButton(app, 'Try again');

  await expect(getAnswers(app)).toContainText('Gladly.');
  await expect(app.getByText('Open the gate')).toHaveCount(1);
});

modelTest('a failed question can be edited', async ({ app, model }) => {
  model.setReplies(FAULTY_REPLIES.rateLimited);
  await app.goto('/assistant');
  await askQuestion(app, 'Open the gate');

  await pressButton(app, 'Edit question');

  await expect(app.getByRole('textbox')).toHaveValue('Open the gate');
});

modelTest(
  'Markdown from a model makes no image, link or script',
  async ({ app, model, server }) => {
    const url = `${server.url}/remote`;
    const remoteRequests: string[] = [];
    await app.route(`${url}*`, (route) => void remoteRequests.push(route.request().url()));
    model.setReplies(
      `![Photo](${url}.png) ![Plan](${url}.svg) [![Logo](${url}.gif)](${url}) [Guide](${url})\n\n<img src="${url}.jpg"><script src="${url}.js"></script>`,
    );
    await app.goto('/assistant');

    await askQuestion(app, 'Show me');

    await expect(getAnswers(app)).toContainText(/Photo.*Plan.*Logo.*Guide/s);
    await expect(getAnswers(app).locator('img, script, a, [role=link]')).toHaveCount(0);
    expect(remoteRequests).toEqual([]);
  },
);
