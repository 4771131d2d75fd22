import type { Page } from '@playwright/test';

export function getOutput(page: Page) {
  return page.getByRole('log', { name: 'Terminal output' });
}

export function getCommandInput(page: Page) {
  return page.getByRole('textbox', { name: 'Type a command' });
}

export async function runCommand(page: Page, command: string): Promise<void> {
  await getCommandInput(page).fill(command);
  await getCommandInput(page).press('Enter');
}
