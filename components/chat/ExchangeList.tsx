import type { ChatMessage } from '@renolark/contract';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { ErrorBanner } from '@/components/ui/Banner';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useElementSize } from '@/hooks/useElementSize';
import { loadNextPage, type PagedList } from '@/hooks/usePagedList';
import type { Exchange } from '@/utils/chat-thread';
import { Answer } from './Answer';
import { UnansweredStatus } from './UnansweredStatus';

/** Keeps the end of the question visible above an answer that is taller than the list. */
const QUESTION_CLEARANCE_PX = 104;

interface ExchangeListProps {
  exchanges: Exchange[];
  messageList: PagedList<ChatMessage>;
}

function OlderPageStatus({ messageList }: Pick<ExchangeListProps, 'messageList'>): ReactElement | null {
  const { t } = useTranslation();
  if (messageList.isFetchingNextPage) return <Spinner />;
  if (!messageList.isFetchNextPageError) return null;
  return (
    <ErrorBanner
      error={messageList.error}
      action={{ label: t('common.reload'), onPress: () => loadNextPage(messageList) }}
    />
  );
}

/** Inverted, so that the newest message stays in place when the keyboard opens or an older page loads. */
export function ExchangeList({ exchanges, messageList }: ExchangeListProps): ReactElement {
  const listRef = useRef<FlatList<Exchange>>(null);
  const [{ height: listHeight }, handleListLayout] = useElementSize();
  const [{ height: latestResponseHeight }, handleLatestResponseLayout] = useElementSize();
  const latestKey = exchanges[0]?.question.idempotencyKey;
  const isListMeasured = listHeight > 0;

  const scrollToResponseStart = useEffectEvent(() => {
    const offset = Math.max(0, latestResponseHeight + QUESTION_CLEARANCE_PX - listHeight);
    listRef.current?.scrollToOffset({ offset, animated: false });
  });
  useEffect(() => {
    if (isListMeasured) scrollToResponseStart();
  }, [isListMeasured, latestKey, latestResponseHeight]);

  function renderExchange({ item: exchange, index }: ListRenderItemInfo<Exchange>): ReactElement {
    return (
      <View>
        <View className="max-w-[85%] self-end rounded-photo rounded-br-thumbnail bg-brass-wash px-4 py-2.5">
          <Text selectable>{exchange.question.text}</Text>
        </View>
        <View onLayout={index === 0 ? handleLatestResponseLayout : undefined}>
          {exchange.answer ? <Answer answer={exchange.answer} /> : <UnansweredStatus exchange={exchange} />}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      inverted
      ref={listRef}
      data={exchanges}
      keyExtractor={({ question }) => question.idempotencyKey}
      renderItem={renderExchange}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={7}
      onLayout={handleListLayout}
      onEndReached={() => !messageList.isFetchNextPageError && loadNextPage(messageList)}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow justify-end gap-6 px-5 pt-6"
      ListFooterComponent={<OlderPageStatus messageList={messageList} />}
    />
  );
}
