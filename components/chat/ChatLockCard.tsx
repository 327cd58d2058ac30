import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';

export function ChatLockCard({ hasPaymentFailed }: { hasPaymentFailed: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isFeatured className="gap-2">
      <Text variant="kicker">{t('chat.locked.kicker')}</Text>
      <Text role="heading" aria-level={2} variant="section">
        {t('chat.intro.title')}
      </Text>
      {hasPaymentFailed ? (
        <IconLine icon="card-outline" tone="caution" text={t('quota.payment_failed')} />
      ) : (
        <Text tone="ink-soft">{t('chat.intro.message')}</Text>
      )}
      <Button
        icon="lock-closed-outline"
        label={t(hasPaymentFailed ? 'chat.locked.fixPayment' : 'chat.locked.seePlans')}
        className="mt-2"
        onPress={() => router.push('/plans')}
      />
    </Card>
  );
}
