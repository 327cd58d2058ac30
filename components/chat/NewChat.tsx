import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ErrorBanner } from '@/components/ui/Banner';
import { useStartChat } from '@/hooks/chat/useStartChat';
import { useLockOnEntry } from '@/hooks/quota/useLockOnEntry';
import { NEW_CHAT_ID } from '@/stores/chat-drafts';
import { ChatIntro } from './ChatIntro';
import { Composer } from './Composer';

export function NewChat(): ReactElement {
  const { t } = useTranslation();
  const { startChat, pendingText, error } = useStartChat((id) => router.setParams({ id }));
  useLockOnEntry('chat');
  return (
    <Screen
      header={<Header title={t('chat.new')} fallbackHref="/chats" />}
      dock={
        <>
          <ErrorBanner error={error} />
          <Composer chatId={NEW_CHAT_ID} isBusy={pendingText !== undefined} onSend={startChat} />
        </>
      }
    >
      <ChatIntro pendingText={pendingText} onAsk={startChat} />
    </Screen>
  );
}
