import { findMatchingGuides, type Makeover } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { useGuides } from '@/hooks/catalogue/useGuides';
import { GuideSection } from './GuideSection';

export function MatchingGuides({ makeover }: { makeover: Makeover }): ReactElement {
  const { t } = useTranslation();
  const { data: guides = [], isLoadingError, error, refetch } = useGuides();
  if (isLoadingError) {
    return (
      <Section title={t('catalogue.relatedGuides')}>
        <ErrorBanner error={error} action={{ label: t('catalogue.guides.reload'), onPress: refetch }} />
      </Section>
    );
  }
  return <GuideSection guides={findMatchingGuides(guides, makeover)} />;
}
