import { getTile, startDrag } from './pages/dashboard';
import { runCode } from './pages/editor';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const SCRIPT = `control speed = create_slider(0, min: 0, max: 100, step: 50)

on change speed
  publish_value("airflow", 7 + 3 * speed)
end
`;

test('a maker signs in, sends a script, and controls it from the tiles that appear', async ({
  page,
  account,
}) => {
  await account.addBoard({ name: 'Greenhouse' });

  await signIn(page, account);
  await page.getByRole('button', { name: /^Greenhouse/ }).click();
  await page.getByRole('tab', { name: 'Editor' }).click();
  await runCode(page, SCRIPT);

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(getTile(page, 'Airflow').getByText('7', { exact: true })).toBeVisible();

  await startDrag(getTile(page, 'Speed').getByRole('slider'), 0.03, 0.5);
  await page.mouse.up();
  await expect(getTile(page, 'Airflow').getByText('157', { exact: true })).toBeVisible();
});
