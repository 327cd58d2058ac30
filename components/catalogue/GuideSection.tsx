import type { GuideSummary } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { GuideRow } from './GuideRow';

/** Renders nothing for an empty list. */
export function GuideSection({ guides }: { guides: GuideSummary[] }): ReactElement | null {
  const { t } = useTranslation();
  if (guides.length === 0) return null;
  return (
    <Section title={t('catalogue.relatedGuides')}>
      {guides.map((guide) => (
        <GuideRow key={guide.id} guide={guide} />
      ))}
    </Section>
  );
}
