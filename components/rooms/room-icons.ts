import type { RoomType } from '@renolark/contract';
import type { IconName } from '@/components/ui/Icon';

export const ROOM_ICONS: Record<RoomType, IconName> = {
  bathroom: 'water-outline',
  kitchen: 'restaurant-outline',
  living_room: 'tv-outline',
  terrace: 'sunny-outline',
  other: 'cube-outline',
};
