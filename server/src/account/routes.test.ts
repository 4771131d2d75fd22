import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../testing';

const server = await startTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});
afterAll(() => server.close());

test('describes the account without its password hash', async () => {
  expect((await user.request('GET', '/me')).body).toEqual({
    id: user.id,
    email: user.email,
    displayName: 'Ada',
    locale: 'en',
    timeZone: null,
    createdAt: expect.any(Number),
  });
});

test('changes only the given fields', async () => {
  const { body } = await user.request('PATCH', '/me', { locale: 'de' });
  expect(body).toMatchObject({ locale: 'de', displayName: 'Ada' });
});

test.each(['Mars/Olympus', ''])('refuses the time zone "%s"', async (timeZone) => {
  const { body } = await user.request('PATCH', '/me', { timeZone });
  expect(body.error.message).toContain('timeZone must be an IANA name');
});

test('sends a new time zone to the connected boards', async () => {
  const board = await (await user.createDevice()).connect();
  await user.request('PATCH', '/me', { timeZone: 'Asia/Kolkata' });
  const { utcOffsets } = await board.waitForFrame('utc_offsets');
  expect(utcOffsets).toMatchObject([{ offsetMinutes: 330 }]);
});

test('lists a time zone by its current name with its offset', async () => {
  const { body } = await user.request('GET', '/time-zones');
  expect(body).toContainEqual({ name: 'Asia/Kolkata', offsetMinutes: 330 });
});

test('does not query the time zones again for a second request', async () => {
  await user.request('GET', '/time-zones');
  const queryRows = vi.spyOn(server.database, 'queryRows');
  onTestFinished(() => queryRows.mockRestore());

  await user.request('GET', '/time-zones');

  expect(queryRows).not.toHaveBeenCalledWith(expect.stringContaining('pg_timezone_names'));
});
