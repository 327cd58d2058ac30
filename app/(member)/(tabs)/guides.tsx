import { GUIDE_DIFFICULTIES, type Guide, type GuideDifficulty, type RoomType } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatalogueList } from '@/components/catalogue/CatalogueList';
import { GuideRow } from '@/components/catalogue/GuideRow';
import { OptionFilter } from '@/components/catalogue/OptionFilter';
import { TabHeader } from '@/components/layout/TabHeader';
import { RoomFilter } from '@/components/rooms/RoomFilter';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGuides } from '@/hooks/catalogue/useGuides';

function renderRow({ item }: { item: Guide }): ReactElement {
  return (
    <View className="p-1.5">
      <GuideRow guide={item} />
    </View>
  );
}

function ListSkeleton(): ReactElement[] {
  return Array.from({ length: 5 }, (_, index) => <Skeleton key={index} className="h-24" />);
}

export default function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  const [roomType, setRoomType] = useState<RoomType>();
  const [difficulty, setDifficulty] = useState<GuideDifficulty>();
  const query = useGuides();
  const matches = (query.data ?? []).filter(
    (guide) =>
      (!roomType || [guide.roomType, ...guide.additionalRoomTypes].includes(roomType)) &&
      (!difficulty || guide.difficulty === difficulty),
  );

  function clearFilters(): void {
    setRoomType(undefined);
    setDifficulty(undefined);
  }

  return (
    <View className="flex-1 bg-canvas">
      <TabHeader title={t('common.tabs.guides')} />
      <View className="px-5 pb-2">
        <RoomFilter selectedRoom={roomType} onSelect={setRoomType} />
        <OptionFilter
          label={t('catalogue.guide.difficulty')}
          options={GUIDE_DIFFICULTIES.map((value) => ({
            value,
            label: t(`catalogue.difficulties.${value}`),
          }))}
          selectedValue={difficulty}
          onSelect={setDifficulty}
        />
      </View>
      <CatalogueList
        // A new key resets the scroll position when a filter changes.
        key={`${roomType} ${difficulty}`}
        collection="guides"
        query={query}
        matches={matches}
        columnCount={1}
        renderItem={renderRow}
        skeleton={<ListSkeleton />}
        onClearFilters={clearFilters}
      />
    </View>
  );
}
