import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createProviders } from '../../testing/createProviders';
import { endSession, startSession } from '../auth/session';
import { useAskAssistant } from './assistant';
import { useUpdateUser } from './user';

const ANSWER = { id: 'answer', question: { id: 'question' } };

/** The cache starts empty, as a sign-out leaves it. Returns the data that it holds afterwards. */
async function runMutation(useRequest, response) {
  const client = { api: { request: () => Promise.resolve(response) } };
  const { result } = renderHook(() => ({ mutation: useRequest(), queryClient: useQueryClient() }), {
    wrapper: createProviders({ client }),
  });
  await act(() => result.current.mutation.mutateAsync({}));
  return result.current.queryClient.getQueriesData({}).map(([, data]) => data);
}

jest.useFakeTimers();
beforeEach(() => startSession({ isNewSession: false }));

test('caches an answer that arrives before the conversation has loaded', async () => {
  const [messages] = await runMutation(useAskAssistant, ANSWER);

  expect(messages).toEqual([{ id: 'question' }, { id: 'answer' }]);
});

test('drops an answer that arrives after a sign-out', async () => {
  endSession('requested');

  expect(await runMutation(useAskAssistant, ANSWER)).toEqual([]);
});

test('drops an updated user that arrives after a sign-out', async () => {
  endSession('requested');

  expect(await runMutation(useUpdateUser, { id: 'user' })).toEqual([]);
});
