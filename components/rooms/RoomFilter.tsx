import { ROOM_TYPES, type RoomType } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

interface RoomFilterProps {
  /** Undefined selects all rooms. */
  selectedRoom: RoomType | undefined;
  onSelect(roomType: RoomType | undefined): void;
  roomTypes?: readonly RoomType[];
}

export function RoomFilter({
  selectedRoom,
  onSelect,
  roomTypes = ROOM_TYPES,
}: RoomFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow label={t('common.room')}>
      <Chip label={t('common.allRooms')} isSelected={!selectedRoom} onPress={() => onSelect(undefined)} />
      {roomTypes.map((roomType) => (
        <Chip
          key={roomType}
          label={t(`common.rooms.${roomType}`)}
          isSelected={roomType === selectedRoom}
          onPress={() => onSelect(roomType === selectedRoom ? undefined : roomType)}
        />
      ))}
    </ChipRow>
  );
}
