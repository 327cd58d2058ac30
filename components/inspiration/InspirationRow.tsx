import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useAiAccess } from '@/hooks/quota/useAiAccess';

/** Opens Inspiration even while locked, because earlier analyses stay readable. */
export function InspirationRow(): ReactElement {
  const { t } = useTranslation();
  const { needsPlan } = useAiAccess('analysis');
  return (
    <ListCard>
      <Row
        icon="color-palette-outline"
        title={t('inspiration.row.title')}
        subtitle={t('inspiration.row.subtitle')}
        trailing={needsPlan ? <Icon name="lock-closed-outline" tone="ink-faint" /> : undefined}
        onPress={() => router.push('/inspiration')}
      />
    </ListCard>
  );
}
