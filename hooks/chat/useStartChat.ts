import { useMutation } from '@tanstack/react-query';
import { createChat } from '@/services/chat';
import { NEW_CHAT_ID, setChatDraft, useChatDraftsStore } from '@/stores/chat-drafts';
import { useSessionStore } from '@/stores/session';
import { AppError } from '@/utils/errors';
import { useAiAccess } from '../quota/useAiAccess';
import { cacheEmptyChat } from './chat-cache';
import { useQuestionActions } from './useQuestions';

interface ChatStart {
  /** Creates a chat and asks `text` as its first question. A draft is kept until the chat exists. */
  startChat(text: string): void;
  pendingText: string | undefined;
  error: Error | null;
}

export function useStartChat(onStarted: (chatId: string) => void): ChatStart {
  const { askQuestion } = useQuestionActions();
  const { handleDenial } = useAiAccess('chat');

  async function createChatWithQuestion(text: string): Promise<string> {
    const { session } = useSessionStore.getState();
    const chat = await createChat();
    if (session !== useSessionStore.getState().session) {
      throw new AppError('unauthorized', 'session ended while the chat was created');
    }
    cacheEmptyChat(chat);
    askQuestion(chat.id, text);
    const draft = useChatDraftsStore.getState().draftsByChatId[NEW_CHAT_ID];
    if (draft?.trim() === text) setChatDraft(NEW_CHAT_ID, '');
    return chat.id;
  }

  const { mutate, reset, isPending, variables, error } = useMutation({ mutationFn: createChatWithQuestion });
  return {
    startChat: (text) =>
      mutate(text, { onSuccess: onStarted, onError: (failure) => handleDenial(failure) && reset() }),
    pendingText: isPending ? variables : undefined,
    error,
  };
}
