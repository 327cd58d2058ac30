import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasElapsed } from '@/hooks/useHasElapsed';

const APPEARANCE_DELAY_MS = 150;

export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`rounded-card bg-raised ${className}`} />;
}

/** Hides its skeletons at first, so that a fast load does not flash them. */
export function SkeletonGroup({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const isVisible = useHasElapsed(APPEARANCE_DELAY_MS);
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3"
      style={{ opacity: isVisible ? 1 : 0 }}
    >
      {children}
    </View>
  );
}
