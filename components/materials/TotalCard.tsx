import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface TotalCardProps {
  total: string;
  /** A sentence on what the total is based on. */
  assumption?: string;
  unpricedCount: number;
}

export function TotalCard({ total, assumption, unpricedCount }: TotalCardProps): ReactElement {
  const { t } = useTranslation();
  const notes = [
    assumption,
    t('materials.totalNote'),
    unpricedCount > 0 && t('materials.unpriced', { count: unpricedCount }),
  ];
  return (
    <Card isFeatured className="gap-1">
      <Text variant="kicker">{t('materials.total')}</Text>
      <Text variant="page" isTabular>
        {total}
      </Text>
      {notes
        .filter((note) => typeof note === 'string')
        .map((note) => (
          <Text key={note} variant="detail" tone="ink-soft">
            {note}
          </Text>
        ))}
    </Card>
  );
}
