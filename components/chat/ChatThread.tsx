import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dock } from '@/components/layout/Dock';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { useChat } from '@/hooks/chat/useChats';
import { useQuestionActions } from '@/hooks/chat/useQuestions';
import { useThread } from '@/hooks/chat/useThread';
import { setChatDraft } from '@/stores/chat-drafts';
import { getErrorCode } from '@/utils/errors';
import { ChatIntro } from './ChatIntro';
import { ChatMenu } from './ChatMenu';
import { Composer } from './Composer';
import { ExchangeList } from './ExchangeList';

const returnToChats = (): void => router.dismissTo('/chats');

export function MissingChat(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'chat' });
  return (
    <Screen header={<Header title={t('title')} fallbackHref="/chats" />}>
      <EmptyState
        icon="chatbubbles-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: returnToChats }}
      />
    </Screen>
  );
}

export function ChatThread({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: chat } = useChat(chatId);
  const { messageList, exchanges } = useThread(chatId);
  const { askQuestion } = useQuestionActions();
  if (getErrorCode(messageList.error) === 'not_found') return <MissingChat />;

  function sendDraft(text: string): void {
    askQuestion(chatId, text);
    setChatDraft(chatId, '');
  }

  // The server titles a chat from its first question, which can still be on its way.
  const title = chat && (chat.title || (exchanges.at(-1)?.question.text ?? t('chat.new')));
  const skeleton = (
    <>
      <Skeleton className="h-12 w-2/3 self-end" />
      <Skeleton className="h-40" />
    </>
  );
  return (
    <View className="flex-1 bg-canvas">
      <Header title={title} fallbackHref="/chats">
        <ChatMenu chatId={chatId} label={t('common.moreActions')} onDeleted={returnToChats} />
      </Header>
      {/* An unanswered question already shows the failure, with its own retry. */}
      <View className="border-b border-groove px-5 pb-1">
        {exchanges[0]?.answer && <RefreshErrorBanner query={messageList} />}
      </View>
      {exchanges.length > 0 ? (
        <ExchangeList exchanges={exchanges} messageList={messageList} />
      ) : (
        <Screen>
          <QueryState query={messageList} skeleton={skeleton}>
            {() => <ChatIntro onAsk={(text) => askQuestion(chatId, text)} />}
          </QueryState>
        </Screen>
      )}
      <Dock>
        <Composer chatId={chatId} onSend={sendDraft} />
      </Dock>
    </View>
  );
}
