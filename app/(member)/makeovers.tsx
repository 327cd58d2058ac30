import type { MakeoverSummary, RoomType } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Dock } from '@/components/layout/Dock';
import { Header } from '@/components/layout/Header';
import { MakeoverCard } from '@/components/makeover/MakeoverCard';
import { EmptyMakeoverGrid, MakeoverGridSkeleton } from '@/components/makeover/MakeoverGrid';
import { NewMakeoverButton } from '@/components/makeover/NewMakeoverButton';
import { RoomFilter } from '@/components/rooms/RoomFilter';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { RefreshErrorBanner } from '@/components/ui/RefreshErrorBanner';
import { useMakeoverList } from '@/hooks/makeover/useMakeoverList';
import { loadNextPage } from '@/hooks/usePagedList';

function renderCard({ item }: { item: MakeoverSummary }): ReactElement {
  return (
    <View className="w-1/2 px-1.5 py-2">
      <MakeoverCard summary={item} />
    </View>
  );
}

export default function AllMakeoversScreen(): ReactElement {
  const { t } = useTranslation();
  const [roomType, setRoomType] = useState<RoomType>();
  const list = useMakeoverList(roomType);
  const emptyFilterState = (
    <EmptyState
      icon="images-outline"
      title={t('makeover.emptyFilter.title')}
      message={t('makeover.emptyFilter.message')}
      action={{ label: t('makeover.emptyFilter.action'), onPress: () => setRoomType(undefined) }}
    />
  );
  return (
    <View className="flex-1 bg-canvas">
      <Header title={t('makeover.all')} />
      <View className="gap-2 px-5 py-1">
        <RoomFilter selectedRoom={roomType} onSelect={setRoomType} />
        <RefreshErrorBanner query={list} />
      </View>
      <FlatList
        data={list.data}
        numColumns={2}
        renderItem={renderCard}
        onEndReached={() => loadNextPage(list)}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow px-3.5 pb-6"
        ListEmptyComponent={
          <View className="grow px-1.5 pt-2">
            <QueryState query={list} skeleton={<MakeoverGridSkeleton />}>
              {() => (roomType ? emptyFilterState : <EmptyMakeoverGrid />)}
            </QueryState>
          </View>
        }
      />
      <Dock>
        <NewMakeoverButton />
      </Dock>
    </View>
  );
}
