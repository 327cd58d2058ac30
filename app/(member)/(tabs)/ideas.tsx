import { ROOM_TYPES, type IdeaSummary, type RoomType } from '@renolark/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatalogueList } from '@/components/catalogue/CatalogueList';
import { IdeaCard, IdeaCardSkeleton } from '@/components/catalogue/IdeaCard';
import { OptionFilter } from '@/components/catalogue/OptionFilter';
import { TabHeader } from '@/components/layout/TabHeader';
import { RoomFilter } from '@/components/rooms/RoomFilter';
import { Button } from '@/components/ui/Button';
import { useIdeas } from '@/hooks/catalogue/useIdeas';

function renderCard({ item }: { item: IdeaSummary }): ReactElement {
  return (
    <View className="w-1/2 px-1.5 py-2">
      <IdeaCard idea={item} />
    </View>
  );
}

function GridSkeleton(): ReactElement {
  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-4">
      {Array.from({ length: 6 }, (_, index) => (
        <IdeaCardSkeleton key={index} className="w-1/2 px-1.5" />
      ))}
    </View>
  );
}

export default function IdeasScreen(): ReactElement {
  const { t } = useTranslation();
  const [roomType, setRoomType] = useState<RoomType>();
  const [tag, setTag] = useState<string>();
  const query = useIdeas();
  const ideas = query.data ?? [];
  const hasOtherRoom = ideas.some((idea) => idea.roomType === 'other');
  const tags = [...new Set(ideas.flatMap((idea) => idea.tags))].sort();
  const matches = ideas.filter(
    (idea) => (!roomType || idea.roomType === roomType) && (!tag || idea.tags.includes(tag)),
  );

  function clearFilters(): void {
    setRoomType(undefined);
    setTag(undefined);
  }

  return (
    <View className="flex-1 bg-canvas">
      <TabHeader title={t('common.tabs.ideas')}>
        <Button
          variant="text"
          icon="color-palette-outline"
          label={t('catalogue.ideas.analyse')}
          className="-mr-2 shrink"
          onPress={() => router.push('/inspiration')}
        />
      </TabHeader>
      {/* The minimum height reserves the tag row, which is empty until the ideas load. */}
      <View className="mb-2 min-h-24 px-5">
        <RoomFilter
          roomTypes={ROOM_TYPES.filter((room) => room !== 'other' || hasOtherRoom)}
          selectedRoom={roomType}
          onSelect={setRoomType}
        />
        <OptionFilter
          label={t('catalogue.filters.tag')}
          options={tags.map((name) => ({ value: name, label: name }))}
          selectedValue={tag}
          onSelect={setTag}
        />
      </View>
      <CatalogueList
        // A new key resets the scroll position when a filter changes.
        key={`${roomType} ${tag}`}
        collection="ideas"
        query={query}
        matches={matches}
        columnCount={2}
        renderItem={renderCard}
        skeleton={<GridSkeleton />}
        onClearFilters={clearFilters}
      />
    </View>
  );
}
