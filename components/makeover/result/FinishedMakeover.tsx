import { BASIC_QUOTA, getRemainingQuota, type Makeover } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MatchingGuides } from '@/components/catalogue/MatchingGuides';
import { Screen } from '@/components/layout/Screen';
import { MaterialsSection } from '@/components/materials/MaterialsSection';
import { AddToProjectButton } from '@/components/planner/AddToProjectButton';
import { SafetyBanner } from '@/components/safety/SafetyBanner';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { Text } from '@/components/ui/Text';
import { useSubscription } from '@/hooks/quota/useSubscription';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDate } from '@/utils/format';
import { DeleteMakeoverButton } from './DeleteMakeoverButton';
import { EditAgainButton } from './EditAgainButton';
import { ResultHeader } from './ResultHeader';
import { ResultSlider } from './ResultSlider';
import { WishCard } from './WishCard';

function ResultFacts({ makeover }: { makeover: Makeover }): ReactElement {
  const { t } = useTranslation();
  const { data: subscription } = useSubscription();
  const facts = [formatDate(makeover.createdAt), t(`makeover.result.qualities.${makeover.quality}`)];
  if (subscription?.plan === 'basic') {
    facts.push(
      t('makeover.result.remaining', {
        remaining: getRemainingQuota(subscription, 'makeover'),
        total: BASIC_QUOTA,
      }),
    );
  }
  return (
    <Text variant="detail" tone="ink-faint">
      {facts.join(' · ')}
    </Text>
  );
}

function ResultDetails({ makeover }: { makeover: Makeover }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MaterialsSection makeover={makeover} />
      <MatchingGuides makeover={makeover} />
      <View className="gap-3">
        <Text variant="fine" tone="ink-faint" className="mb-1">
          {t('makeover.result.disclaimer')}
        </Text>
        <EditAgainButton
          makeover={makeover}
          variant="outlined"
          icon="refresh-outline"
          label={t('makeover.result.regenerate')}
        />
        <DeleteMakeoverButton makeoverId={makeover.id} />
      </View>
    </>
  );
}

export function FinishedMakeover({
  makeover,
  resultImageUrl,
}: {
  makeover: Makeover;
  resultImageUrl: string;
}): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('makeover.result.ready'));
  return (
    <Screen header={<ResultHeader makeover={makeover} />} dock={<AddToProjectButton makeover={makeover} />}>
      <View className="gap-8">
        <View className="gap-3">
          <ResultSlider
            makeoverId={makeover.id}
            beforeUrl={makeover.sourceImageUrl}
            afterUrl={resultImageUrl}
          />
          <SafetyBanner warnings={makeover.safetyWarnings} />
          <ResultFacts makeover={makeover} />
          <WishCard wishText={makeover.wishText} />
        </View>
        <DeferredContent>
          <ResultDetails makeover={makeover} />
        </DeferredContent>
      </View>
    </Screen>
  );
}
