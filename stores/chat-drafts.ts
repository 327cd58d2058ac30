import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Question } from '@/utils/chat-thread';
import { registerResetHandler } from './local-data';

/** The id, in routes and drafts, of a chat that the server has not created yet. */
export const NEW_CHAT_ID = 'new';

interface ChatDraftsState {
  draftsByChatId: Record<string, string | undefined>;
  /** Questions that were sent, but that the server is not known to have stored. */
  outbox: Question[];
}

const EMPTY_STATE: ChatDraftsState = { draftsByChatId: {}, outbox: [] };

export const useChatDraftsStore = create<ChatDraftsState>()(
  persist(() => EMPTY_STATE, {
    name: 'renolark.chat-drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setChatDraft(chatId: string, text: string): void {
  useChatDraftsStore.setState(({ draftsByChatId }) => ({
    draftsByChatId: { ...draftsByChatId, [chatId]: text || undefined },
  }));
}

export function addToOutbox(question: Question): void {
  useChatDraftsStore.setState(({ outbox }) => ({ outbox: [question, ...outbox] }));
}

export function removeFromOutbox(isRemoved: (question: Question) => boolean): void {
  const { outbox } = useChatDraftsStore.getState();
  if (outbox.some(isRemoved))
    useChatDraftsStore.setState({ outbox: outbox.filter((question) => !isRemoved(question)) });
}

registerResetHandler(() => void useChatDraftsStore.setState(EMPTY_STATE));
