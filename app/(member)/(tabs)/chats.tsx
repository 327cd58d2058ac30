import type { Chat } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { ChatIntro } from '@/components/chat/ChatIntro';
import { ChatLockCard } from '@/components/chat/ChatLockCard';
import { ChatRow } from '@/components/chat/ChatRow';
import { StarterQuestions } from '@/components/chat/StarterQuestions';
import { TabHeader } from '@/components/layout/TabHeader';
import { AiButton } from '@/components/quota/AiButton';
import { ErrorBanner } from '@/components/ui/Banner';
import { QueryState } from '@/components/ui/QueryState';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { useChatList } from '@/hooks/chat/useChats';
import { useStartChat } from '@/hooks/chat/useStartChat';
import { useAiAccess } from '@/hooks/quota/useAiAccess';
import { loadNextPage } from '@/hooks/usePagedList';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { NEW_CHAT_ID } from '@/stores/chat-drafts';

const openChat = (chatId: string): void => router.push(`/chat/${chatId}`);
const renderRow = ({ item }: { item: Chat }): ReactElement => <ChatRow chat={item} />;

export default function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useChatList();
  const { lock, needsPlan } = useAiAccess('chat');
  const { startChat, pendingText, error } = useStartChat(openChat);
  const tabBarClearance = useTabBarClearance();
  return (
    <View className="flex-1 bg-canvas">
      <TabHeader title={t('chat.title')}>
        <AiButton
          feature="chat"
          variant="text"
          icon="add"
          label={t('chat.new')}
          className="-mr-2"
          onPress={() => openChat(NEW_CHAT_ID)}
        />
      </TabHeader>
      <FlatList
        data={list.data}
        renderItem={renderRow}
        onEndReached={() => loadNextPage(list)}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow gap-3 px-5"
        ListHeaderComponent={
          <View className="gap-3">
            {needsPlan && <ChatLockCard hasPaymentFailed={lock === 'payment_failed'} />}
            <RefreshErrorBanner query={list} />
            <ErrorBanner error={error} />
          </View>
        }
        ListEmptyComponent={
          <QueryState
            query={list}
            skeleton={[0, 1, 2].map((index) => (
              <Skeleton key={index} className="h-[72px]" />
            ))}
          >
            {() =>
              needsPlan ? (
                <StarterQuestions onAsk={startChat} />
              ) : (
                <ChatIntro pendingText={pendingText} onAsk={startChat} />
              )
            }
          </QueryState>
        }
        ListFooterComponent={<View style={{ height: tabBarClearance }} />}
      />
    </View>
  );
}
