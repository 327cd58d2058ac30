import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoverScreen } from '@/components/catalogue/CoverScreen';
import { DetailFallback, DetailNotFound, DetailSkeleton } from '@/components/catalogue/DetailFallback';
import { GuideDetails } from '@/components/catalogue/GuideDetails';
import { QueryState } from '@/components/ui/QueryState';
import { useGuide, useGuides } from '@/hooks/catalogue/useGuides';
import { getErrorCode } from '@/utils/errors';

export default function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGuide(id);
  const { data: guides } = useGuides();
  const guide = query.data ?? guides?.find((candidate) => candidate.id === id);
  if (!guide || getErrorCode(query.error) === 'not_found') {
    return (
      <DetailFallback collection="guides">
        <QueryState
          query={query}
          skeleton={<DetailSkeleton />}
          notFound={<DetailNotFound collection="guides" />}
        />
      </DetailFallback>
    );
  }
  return (
    <CoverScreen
      imageUrl={guide.imageUrl}
      kicker={t(guide.proRequired ? 'catalogue.guide.planningKicker' : 'catalogue.guide.kicker')}
      title={guide.title}
      fallbackHref="/guides"
    >
      <GuideDetails guide={guide} />
    </CoverScreen>
  );
}
