import type { Chat } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/utils/format';
import { ChatMenu } from './ChatMenu';

export function ChatRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const title = chat.title || t('chat.new');
  return (
    <View className="flex-row items-center rounded-card border border-groove bg-panel pr-1">
      <Touchable
        role="link"
        onPress={() => router.push(`/chat/${chat.id}`)}
        className="flex-1 flex-row items-center gap-3 rounded-card py-3.5 pl-4"
      >
        <IconTile icon="chatbubble-outline" />
        <View className="flex-1 gap-1">
          <Text variant="item" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="fine" tone="ink-faint">
            {formatDate(chat.updatedAt)}
          </Text>
        </View>
      </Touchable>
      <ChatMenu chatId={chat.id} label={t('chat.actions', { title })} surface="none" />
    </View>
  );
}
