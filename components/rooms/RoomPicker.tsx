import { ROOM_TYPES, type RoomType } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/utils/haptics';
import { ROOM_ICONS } from './room-icons';

interface RoomPickerProps {
  selectedRoom: RoomType | null;
  onSelect(roomType: RoomType): void;
  error?: string | false;
}

export function RoomPicker({ selectedRoom, onSelect, error }: RoomPickerProps): ReactElement {
  const { t } = useTranslation();
  function selectRoom(roomType: RoomType): void {
    playHaptic('selection');
    onSelect(roomType);
  }
  return (
    <View className="gap-2">
      <Text variant="label" tone="ink-soft">
        {t('common.room')}
      </Text>
      <View role="radiogroup" aria-label={t('common.room')} className="flex-row flex-wrap gap-1.5">
        {ROOM_TYPES.map((roomType) => {
          const isSelected = roomType === selectedRoom;
          const tone = isSelected ? 'brass' : 'ink-soft';
          const label = t(`common.rooms.${roomType}`);
          return (
            <Touchable
              key={roomType}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => selectRoom(roomType)}
              className={`min-h-[60px] min-w-14 grow items-center justify-center gap-1 rounded-field border px-1 ${isSelected ? 'border-brass bg-brass-wash' : 'border-groove bg-panel'}`}
            >
              <Icon name={isSelected ? 'checkmark-circle' : ROOM_ICONS[roomType]} tone={tone} />
              <Text variant="fine" tone={tone}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
