import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function JobFailure({ title, advice }: { title: string; advice: string }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <View role="alert" className="gap-2">
      <Text role="heading" aria-level={2} variant="section">
        {title}
      </Text>
      <Text tone="ink-soft">{advice}</Text>
      <Tag
        tone="ok"
        icon="checkmark-circle-outline"
        label={t('makeover.failure.notCounted')}
        className="mt-1"
      />
    </View>
  );
}
