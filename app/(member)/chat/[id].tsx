import { idSchema } from '@renolark/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChatThread, MissingChat } from '@/components/chat/ChatThread';
import { NewChat } from '@/components/chat/NewChat';
import { NEW_CHAT_ID } from '@/stores/chat-drafts';

export default function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (id === NEW_CHAT_ID) return <NewChat />;
  return idSchema.safeParse(id).success ? <ChatThread key={id} chatId={id} /> : <MissingChat />;
}
