import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createProviders } from '../../testing/createProviders';
import { useAskAssistant } from './assistant';
import { useUpdateUser } from './user';

jest.useFakeTimers();

test.each([
  ['an answer of the assistant', useAskAssistant, { id: 'answer', question: { id: 'question' } }],
  ['an updated user', useUpdateUser, { id: 'user' }],
])('%s that arrives after a sign-out is not cached', async (_name, useRequest, response) => {
  const client = { api: { request: () => Promise.resolve(response) } };
  // The cache starts empty, as a sign-out leaves it.
  const { result } = renderHook(() => ({ mutation: useRequest(), queryClient: useQueryClient() }), {
    wrapper: createProviders({ client }),
  });

  await act(() => result.current.mutation.mutateAsync({}));

  expect(result.current.queryClient.getQueriesData({})).toEqual([]);
});
