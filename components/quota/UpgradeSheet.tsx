import { getRemainingQuota, type JobKind } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOffers } from '@/hooks/account/useOffers';
import { useSubscription } from '@/hooks/quota/useSubscription';
import { closeUpgradeSheet, useUpgradeSheetStore } from '@/stores/upgrade-sheet';
import { QuotaMeter } from './QuotaMeter';

function openProPlan(): void {
  closeUpgradeSheet();
  router.push({ pathname: '/plans', params: { plan: 'pro' } });
}

function OpenUpgradeSheet({ kind }: { kind: JobKind }): ReactElement {
  const { t } = useTranslation();
  const { data: subscription } = useSubscription();
  const proOffer = useOffers().data?.find(({ plan }) => plan === 'pro');
  return (
    <Sheet
      title={t(`quota.upgrade.titles.${kind}`)}
      onClose={closeUpgradeSheet}
      footer={
        <>
          <Button label={t('quota.upgrade.seePro')} onPress={openProPlan} />
          <Button variant="text" label={t('quota.upgrade.wait')} onPress={closeUpgradeSheet} />
        </>
      }
    >
      {subscription && <QuotaMeter subscription={subscription} kind={kind} />}
      {subscription && getRemainingQuota(subscription, kind) !== 0 && (
        <Text variant="detail" tone="ink-soft">
          {t('quota.upgrade.running')}
        </Text>
      )}
      <Card isFeatured className="gap-2">
        <View className="mb-1 flex-row items-center justify-between">
          <Text variant="section">{t('quota.upgrade.pro')}</Text>
          {proOffer && (
            <Text variant="item" tone="brass">
              {t('quota.upgrade.price', { price: proOffer.displayPrice })}
            </Text>
          )}
        </View>
        <IconLine icon="infinite-outline" text={t('quota.upgrade.unlimited')} />
        <IconLine icon="sparkles-outline" text={t('quota.upgrade.quality')} />
      </Card>
    </Sheet>
  );
}

export function UpgradeSheet(): ReactElement | null {
  const exhaustedKind = useUpgradeSheetStore((state) => state.exhaustedKind);
  return exhaustedKind && <OpenUpgradeSheet kind={exhaustedKind} />;
}
