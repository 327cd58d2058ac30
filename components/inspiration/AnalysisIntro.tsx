import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/ui/IconLine';
import { useLockOnEntry } from '@/hooks/quota/useLockOnEntry';

/** Replaces an empty list. With no earlier analysis to read, a lock is shown on entry. */
export function AnalysisIntro(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'inspiration.intro' });
  useLockOnEntry('analysis');
  return (
    <View className="gap-3">
      <IconLine icon="layers-outline" text={t('materials')} />
      <IconLine icon="color-fill-outline" text={t('colors')} />
      <IconLine icon="pricetags-outline" text={t('cost')} />
    </View>
  );
}
