import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';

export function ProfessionalTag(): ReactElement {
  const { t } = useTranslation();
  return <Tag tone="caution" icon="warning-outline" label={t('catalogue.proRequired')} />;
}
