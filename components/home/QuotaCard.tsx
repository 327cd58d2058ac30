import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { NewMakeoverButton } from '@/components/makeover/NewMakeoverButton';
import { QuotaMeter } from '@/components/quota/QuotaMeter';
import { ErrorBanner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSubscription } from '@/hooks/quota/useSubscription';

export function QuotaCard(): ReactElement {
  const { t } = useTranslation();
  const { data: subscription, error, isLoading, refetch } = useSubscription();
  return (
    <Card isFeatured className="gap-4">
      <Touchable
        role="link"
        onPress={() => router.push('/plans')}
        className="min-h-11 gap-2 rounded-thumbnail"
      >
        <Text variant="kicker">{t('quota.titles.makeover')}</Text>
        {subscription && <QuotaMeter subscription={subscription} kind="makeover" />}
        {isLoading && (
          <SkeletonGroup>
            <Skeleton className="h-6 w-3/4" />
          </SkeletonGroup>
        )}
      </Touchable>
      {!subscription && (
        <ErrorBanner error={error} action={{ label: t('common.reload'), onPress: refetch }} />
      )}
      <NewMakeoverButton />
    </Card>
  );
}
