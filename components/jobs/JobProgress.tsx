import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerTime } from '@/hooks/useServerTime';
import { estimateProgress } from '@/utils/progress';

interface JobProgressProps {
  title: string;
  createdAt: string;
  estimatedSeconds: number;
  hasPollFailed: boolean;
}

const UPDATE_INTERVAL_MS = 500;

export function JobProgress({
  title,
  createdAt,
  estimatedSeconds,
  hasPollFailed,
}: JobProgressProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const elapsedSeconds = Math.max(0, useServerTime(UPDATE_INTERVAL_MS) - Date.parse(createdAt)) / 1000;
  const remainingSeconds = Math.ceil(estimatedSeconds - elapsedSeconds);
  useAnnouncement(title);
  return (
    <View className="gap-3">
      <Text role="heading" aria-level={2} aria-live="polite" variant="section">
        {title}
      </Text>
      <ProgressBar label={title} height={4} progress={estimateProgress(elapsedSeconds, estimatedSeconds)} />
      {isOnline && !hasPollFailed ? (
        <Text variant="detail" tone="ink-soft" isTabular>
          {remainingSeconds > 0
            ? t('makeover.progress.secondsLeft', { count: remainingSeconds })
            : t('makeover.progress.overdue')}
        </Text>
      ) : (
        <Banner tone="note" icon="cloud-offline-outline" message={t('makeover.progress.disconnected')} />
      )}
    </View>
  );
}
