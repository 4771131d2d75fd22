import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  ASSISTANT_TIMEOUT_MS,
  type AssistantMode,
  type ChatMessage,
  type Device,
} from '@tinwire/protocol';
import { useSessionStore } from '../auth/session';
import { readOpenScript } from '../editor/editorScripts';
import { useClient } from './client';

const CHAT_MESSAGES_KEY = ['chat-messages'];

export interface Exchange {
  question: ChatMessage;
  answer: ChatMessage;
}

interface NewQuestion {
  mode: AssistantMode;
  text: string;
  device?: Device;
}

function pairMessages(messages: ChatMessage[]): Exchange[] {
  return messages.flatMap((answer, index) => {
    const question = messages[index - 1];
    return question && answer.role === 'assistant' ? [{ question, answer }] : [];
  });
}

/** The stored conversation, oldest first. */
export function useExchanges() {
  const { api } = useClient();
  return useQuery({
    queryKey: CHAT_MESSAGES_KEY,
    queryFn: ({ signal }) => api.request('listChatMessages', { signal }),
    select: pairMessages,
  });
}

/** Sends a question along with the script in the device's Editor, saved or not. */
export function useAskAssistant() {
  const { api } = useClient();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ mode, text, device }: NewQuestion) {
      const script = device && (await readOpenScript(device));
      return api.request('askAssistant', {
        body: {
          mode,
          text,
          deviceId: device?.id,
          script: script?.content,
          filename: script?.filename,
        },
        timeoutMs: ASSISTANT_TIMEOUT_MS,
      });
    },
    onSuccess({ question, ...answer }) {
      // The answer can arrive after a sign-out, and the next user must not see it.
      if (!useSessionStore.getState().isSignedIn) return;
      queryClient.setQueryData<ChatMessage[]>(CHAT_MESSAGES_KEY, (messages = []) =>
        messages.some(({ id }) => id === answer.id) ? messages : [...messages, question, answer],
      );
      void queryClient.invalidateQueries({ queryKey: CHAT_MESSAGES_KEY });
    },
  });
}

export type AskMutation = ReturnType<typeof useAskAssistant>;

export function useClearConversation() {
  const { api } = useClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.request('deleteChatMessages'),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey: CHAT_MESSAGES_KEY });
      queryClient.setQueryData(CHAT_MESSAGES_KEY, []);
    },
  });
}
