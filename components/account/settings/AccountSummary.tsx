import type { Subscription } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useSubscription } from '@/hooks/quota/useSubscription';
import { useSessionStore } from '@/stores/session';

function PlanTag({ subscription: { plan, status } }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation();
  if (plan === 'none') return <Tag tone="note" label={t('settings.noPlan')} />;
  if (status === 'past_due')
    return <Tag tone="caution" icon="card-outline" label={t('plans.status.pastDue.title')} />;
  return <Tag tone="brass" icon="sparkles-outline" label={t(`plans.names.${plan}`)} />;
}

export function AccountSummary(): ReactElement {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.session?.user.email);
  const { data: subscription } = useSubscription();
  const providers = new Set(useAccount().data?.identities.map(({ provider }) => provider));
  return (
    <View className="flex-row items-center gap-4">
      <View className="h-14 w-14 items-center justify-center rounded-full border border-brass-hairline bg-brass-wash">
        <Icon name="person-outline" size={24} tone="brass" />
      </View>
      <View className="flex-1 gap-1.5">
        <Text variant="item">{email ?? t('settings.accountWithoutEmail')}</Text>
        <View className="min-h-6 flex-row flex-wrap gap-1.5">
          {subscription && <PlanTag subscription={subscription} />}
          {[...providers].map((provider) => (
            <Tag
              key={provider}
              tone="note"
              icon={`logo-${provider}`}
              label={t(`auth.providers.${provider}`)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
