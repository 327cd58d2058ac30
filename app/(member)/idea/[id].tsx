import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoverScreen } from '@/components/catalogue/CoverScreen';
import { DetailFallback, DetailNotFound, DetailSkeleton } from '@/components/catalogue/DetailFallback';
import { formatMeasures } from '@/components/catalogue/format';
import { IdeaDetails } from '@/components/catalogue/IdeaDetails';
import { TryIdeaButton } from '@/components/catalogue/TryIdeaButton';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { findCachedIdeaSummary, useIdea } from '@/hooks/catalogue/useIdeas';
import { getErrorCode } from '@/utils/errors';

export default function IdeaScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useIdea(id);
  const summary = query.data ?? findCachedIdeaSummary(id);
  if (!summary || getErrorCode(query.error) === 'not_found') {
    return (
      <DetailFallback collection="ideas">
        <QueryState
          query={query}
          skeleton={<DetailSkeleton />}
          notFound={<DetailNotFound collection="ideas" />}
        />
      </DetailFallback>
    );
  }
  return (
    <CoverScreen
      imageUrl={summary.imageUrl}
      kicker={`${t(`common.rooms.${summary.roomType}`)} · ${summary.year}`}
      title={summary.title}
      fallbackHref="/ideas"
      dock={query.data && <TryIdeaButton idea={query.data} />}
    >
      <Text>{formatMeasures(summary.body)}</Text>
      <QueryState query={query} skeleton={<Skeleton className="h-32" />}>
        {(idea) => <IdeaDetails idea={idea} />}
      </QueryState>
    </CoverScreen>
  );
}
