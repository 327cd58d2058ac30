import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOffers } from '@/hooks/account/useOffers';
import { usePurchase } from '@/hooks/account/usePurchase';
import { goBack } from '@/utils/navigation';

export default function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const offers = useOffers();
  const purchase = usePurchase();
  return (
    <Screen header={<Header isModal />}>
      <Text role="heading" variant="page">
        {t('plans.title')}
      </Text>
      <ErrorBanner error={purchase.error} />
      {offers.data?.map(({ plan, displayPrice }) => (
        <Card key={plan} className="gap-3">
          <Text variant="poster">{displayPrice}</Text>
          <Button
            label={t('plans.subscribe', { plan: t(`plans.names.${plan}`) })}
            onPress={() => purchase.mutate(plan, { onSuccess: () => goBack() })}
          />
        </Card>
      ))}
    </Screen>
  );
}
