import type { Makeover } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobProgress } from '@/components/jobs/JobProgress';
import { ScanOverlay } from '@/components/jobs/ScanOverlay';
import { Screen } from '@/components/layout/Screen';
import { SafetyBanner } from '@/components/safety/SafetyBanner';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { ResultHeader } from './ResultHeader';
import { WishCard } from './WishCard';

const ESTIMATED_SECONDS = 20;

export function RunningMakeover({
  makeover,
  hasPollFailed,
}: {
  makeover: Makeover;
  hasPollFailed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const title =
    makeover.status === 'queued'
      ? t('makeover.progress.queued')
      : t(`makeover.progress.generating.${makeover.roomType}`);
  return (
    <Screen
      header={<ResultHeader makeover={makeover} />}
      dock={
        <>
          <Text variant="fine" tone="ink-soft" className="text-center">
            {t('makeover.progress.leaveNote')}
          </Text>
          <Button
            variant="outlined"
            label={t('makeover.progress.backHome')}
            onPress={() => router.dismissTo('/')}
          />
        </>
      }
    >
      <Photo url={makeover.sourceImageUrl} alt={t('photo.alt')} className="aspect-[4/3] w-full rounded-photo">
        <ScanOverlay />
      </Photo>
      <JobProgress
        title={title}
        createdAt={makeover.createdAt}
        estimatedSeconds={ESTIMATED_SECONDS}
        hasPollFailed={hasPollFailed}
      />
      <SafetyBanner warnings={makeover.safetyWarnings} />
      <WishCard wishText={makeover.wishText} />
    </Screen>
  );
}
