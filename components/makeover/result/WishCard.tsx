import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function WishCard({ wishText }: { wishText: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-1">
      <Text variant="fine" tone="ink-faint">
        {t('makeover.wish')}
      </Text>
      <Text selectable>{wishText}</Text>
    </Card>
  );
}
