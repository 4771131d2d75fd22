import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ApiError } from '@tinwire/client';
import { getWorkspace } from '@tinwire/editor';
import { createProviders } from '../../testing/createProviders';
import { createSampleClient } from '../../testing/createSampleClient';
import { DEVICES_KEY } from '../api/devices';
import { useUserWorkspace } from '../editor/useUserWorkspace';
import { useDeletedDeviceCleanup } from './useDeletedDeviceCleanup';

const DRAFT = { deviceId: 'device', filename: 'main.tin', content: 'print(3)', baseRevision: 2 };
const NOT_FOUND = new ApiError('not-found', 'No device with id device', 404);

async function renderCleanup(getDevice) {
  const client = createSampleClient({ getDevice });
  const { result } = renderHook(
    () => {
      useUserWorkspace();
      useDeletedDeviceCleanup();
      return useQueryClient();
    },
    { wrapper: createProviders({ client }) },
  );
  const queryClient = result.current;
  const workspace = await waitFor(getWorkspace);

  async function unlistDevice() {
    queryClient.setQueryData(DEVICES_KEY, []);
    await act(() => jest.runOnlyPendingTimersAsync());
  }

  return { queryClient, workspace, unlistDevice };
}

jest.useFakeTimers();

test('clears the drafts of a deleted device', async () => {
  const { workspace, unlistDevice } = await renderCleanup(() => Promise.reject(NOT_FOUND));
  workspace.drafts.setDraft(DRAFT);

  await unlistDevice();

  expect(workspace.drafts.getValues()).toEqual([]);
});

test('clears the queued send of a deleted device', async () => {
  const { workspace, unlistDevice } = await renderCleanup(() => Promise.reject(NOT_FOUND));
  workspace.outbox.stop();
  workspace.outbox.enqueue({ ...DRAFT, action: 'send' });

  await unlistDevice();

  expect(workspace.submissions.getValues()).toEqual([]);
});

test('clears the terminal lines of a deleted device', async () => {
  const { queryClient, unlistDevice } = await renderCleanup(() => Promise.reject(NOT_FOUND));
  queryClient.setQueryData(['terminal', 'device'], [{ text: 'Watering' }]);

  await unlistDevice();

  expect(queryClient.getQueryData(['terminal', 'device'])).toBeUndefined();
});

test.each([
  ['still has it', () => Promise.resolve({ id: 'device' })],
  ['does not respond', () => Promise.reject(new ApiError('timeout', 'No response'))],
])('keeps the drafts of an unlisted device when the server %s', async (_case, getDevice) => {
  const { workspace, unlistDevice } = await renderCleanup(getDevice);
  workspace.drafts.setDraft(DRAFT);

  await unlistDevice();

  expect(workspace.drafts.getValues()).toEqual([DRAFT]);
});
