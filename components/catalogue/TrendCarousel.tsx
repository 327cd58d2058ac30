import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { useTrendingIdeas } from '@/hooks/catalogue/useIdeas';
import { IdeaCard, IdeaCardSkeleton } from './IdeaCard';

/** A card (`w-60`) and the gap after it (`gap-3`). */
const SNAP_INTERVAL_PX = 252;

function CarouselSkeleton(): ReactElement {
  return (
    <View className="-mr-5 flex-row gap-3 overflow-hidden">
      <IdeaCardSkeleton className="w-60" />
      <IdeaCardSkeleton className="w-60" />
    </View>
  );
}

export function TrendCarousel(): ReactElement | null {
  const { t } = useTranslation();
  const query = useTrendingIdeas();
  if (query.data?.length === 0) return null;
  const action = { label: t('catalogue.trends.allIdeas'), onPress: () => router.navigate('/ideas') };
  return (
    <Section title={t('catalogue.trends.title')} action={action}>
      <QueryState query={query} skeleton={<CarouselSkeleton />}>
        {(ideas) => (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={SNAP_INTERVAL_PX}
            decelerationRate="fast"
            className="-mx-5"
            contentContainerClassName="gap-3 px-5"
          >
            {ideas.map((idea) => (
              <View key={idea.id} className="w-60">
                <IdeaCard idea={idea} />
              </View>
            ))}
          </ScrollView>
        )}
      </QueryState>
    </Section>
  );
}
