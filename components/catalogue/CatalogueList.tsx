import type { UseQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { Text } from '@/components/ui/Text';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';

interface CatalogueListProps<Item> {
  collection: 'ideas' | 'guides';
  query: UseQueryResult<Item[]>;
  /** The items of `query` that pass the filters. */
  matches: Item[];
  columnCount: number;
  /** Each item adds 6 px of horizontal padding, which completes the page gutter. */
  renderItem: ListRenderItem<Item>;
  skeleton: ReactElement;
  onClearFilters(): void;
}

/** The filtered list of a catalogue tab, with its match count and its loading, failed and empty states. */
export function CatalogueList<Item extends { id: string }>({
  collection,
  query,
  matches,
  columnCount,
  renderItem,
  skeleton,
  onClearFilters,
}: CatalogueListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const tabBarClearance = useTabBarClearance();
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  function renderEmptyState(allItems: Item[]): ReactElement {
    return allItems.length > 0 ? (
      <EmptyState
        icon="options-outline"
        title={t(`catalogue.${collection}.noMatches`)}
        message={t('catalogue.filters.noMatchesMessage')}
        action={{ label: t('catalogue.filters.clear'), onPress: onClearFilters }}
      />
    ) : (
      <EmptyState
        icon="albums-outline"
        title={t(`catalogue.${collection}.empty`)}
        message={t('catalogue.emptyMessage')}
        action={{ label: t('common.reload'), onPress: query.refetch }}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={matches}
      numColumns={columnCount}
      renderItem={renderItem}
      // A small render window limits the pictures that are downloaded before they are scrolled to.
      initialNumToRender={6 / columnCount}
      windowSize={3}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow px-3.5"
      ListHeaderComponent={
        <View className="gap-3 px-1.5 pt-1">
          <RefreshErrorBanner query={query} />
          {matches.length > 0 && (
            <Text aria-live="polite" variant="detail" tone="ink-faint" isTabular>
              {t(`catalogue.${collection}.matchCount`, { count: matches.length })}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        <View className="grow px-1.5 pt-2">
          <QueryState query={query} skeleton={skeleton}>
            {renderEmptyState}
          </QueryState>
        </View>
      }
      ListFooterComponent={<View style={{ height: tabBarClearance }} />}
    />
  );
}
