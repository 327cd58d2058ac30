import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { StarterQuestions, type StarterQuestionsProps } from './StarterQuestions';

export function ChatIntro(starterProps: StarterQuestionsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'chat.intro' });
  return (
    <View className="grow gap-3">
      <EmptyState icon="chatbubbles-outline" title={t('title')} message={t('message')} />
      <StarterQuestions {...starterProps} />
      <Text variant="fine" tone="ink-faint" className="text-center">
        {t('privacy')}
      </Text>
    </View>
  );
}
