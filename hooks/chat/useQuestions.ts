import { useMutation, useMutationState } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';
import { postQuestion } from '@/services/chat';
import { getServerTimeMs } from '@/services/server-clock';
import { addToOutbox } from '@/stores/chat-drafts';
import type { Question } from '@/utils/chat-thread';
import { useAiAccess } from '../quota/useAiAccess';
import { cacheAnswer, refreshChat, refreshMessages } from './chat-cache';

const QUESTION_MUTATION_KEY = ['chat-question'];

interface QuestionActions {
  askQuestion(chatId: string, text: string): void;
  retryQuestion(question: Question): void;
}

interface QuestionAttempts {
  /** When the latest attempt that is still in flight started. */
  pendingSinceMs?: number;
  lastError?: Error | null;
}

/** A request outlives the screen that started it, and its answer is cached either way. */
export function useQuestionActions(): QuestionActions {
  const { handleDenial } = useAiAccess('chat');
  const { mutate } = useMutation({
    mutationKey: QUESTION_MUTATION_KEY,
    mutationFn: ({ chatId, text, idempotencyKey }: Question) => postQuestion(chatId, text, idempotencyKey),
    onSuccess(answer, question) {
      const warningTexts = answer.safetyWarnings.map(({ text }) => text);
      AccessibilityInfo.announceForAccessibility([answer.text, ...warningTexts].join('\n'));
      return cacheAnswer(question, answer);
    },
    onError(error, { chatId }) {
      if (!handleDenial(error)) refreshMessages(chatId);
    },
    onSettled: (_answer, _error, { chatId }) => refreshChat(chatId),
  });
  return {
    askQuestion(chatId, text) {
      const createdAt = new Date(getServerTimeMs()).toISOString();
      const question = { chatId, text, createdAt, idempotencyKey: randomUUID() };
      mutate(question);
      addToOutbox(question);
    },
    retryQuestion: (question) => mutate(question),
  };
}

export function useQuestionAttempts({ idempotencyKey }: Question): QuestionAttempts {
  const attempts = useMutationState({
    filters: {
      mutationKey: QUESTION_MUTATION_KEY,
      predicate: ({ state }) => (state.variables as Question | undefined)?.idempotencyKey === idempotencyKey,
    },
  });
  return {
    pendingSinceMs: attempts.filter(({ status }) => status === 'pending').at(-1)?.submittedAt,
    lastError: attempts.at(-1)?.error,
  };
}
