import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAiAccess } from '@/hooks/quota/useAiAccess';

const STARTERS = [
  { topic: 'paint', icon: 'color-fill-outline' },
  { topic: 'floor', icon: 'layers-outline' },
  { topic: 'rented', icon: 'key-outline' },
] as const satisfies { topic: string; icon: IconName }[];

export interface StarterQuestionsProps {
  /** The question for which a chat is being created. */
  pendingText?: string;
  onAsk(text: string): void;
}

export function StarterQuestions({ pendingText, onAsk }: StarterQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const { needsPlan, requestAccess } = useAiAccess('chat');
  return (
    <View className="gap-2">
      {STARTERS.map(({ topic, icon }) => {
        const text = t(`chat.starters.${topic}`);
        return (
          <Touchable
            key={topic}
            disabled={pendingText !== undefined}
            onPress={() => requestAccess() && onAsk(text)}
            className="min-h-14 flex-row items-center gap-3 rounded-card border border-groove bg-panel px-4 py-3"
          >
            <View className="w-5">
              {pendingText === text ? <Spinner /> : <Icon name={icon} tone="brass" />}
            </View>
            <Text variant="label" className="flex-1">
              {text}
            </Text>
            {needsPlan && <Icon name="lock-closed-outline" size={16} tone="ink-faint" />}
          </Touchable>
        );
      })}
    </View>
  );
}
