import type { SafetyWarning } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';

/** One banner with a line for each warning. Renders nothing for an empty list. */
export function SafetyBanner({ warnings }: { warnings: SafetyWarning[] }): ReactElement | null {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  const isEmergency = warnings.some(({ emergency }) => emergency);
  return (
    <Banner
      tone={isEmergency ? 'fault' : 'caution'}
      icon="warning-outline"
      title={t(isEmergency ? 'common.safety.emergencyTitle' : 'common.safety.title')}
    >
      {warnings.map(({ topic, text }) => (
        <Text key={text} variant="detail" tone="ink-soft">
          <Text variant="label">{t(`common.safety.topics.${topic}`)}: </Text>
          {text}
        </Text>
      ))}
    </Banner>
  );
}
