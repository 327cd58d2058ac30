import { ROOM_TYPES, type RoomType } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useElementSize } from '@/hooks/useElementSize';
import { playHaptic } from '@/utils/haptics';
import { ROOM_ICONS } from './room-icons';

/** Below this width, five tiles do not fit in one row and wrap as three and two. */
const MIN_SINGLE_ROW_WIDTH_PX = 316;

interface RoomPickerProps {
  selectedRoom: RoomType | null;
  onSelect(roomType: RoomType): void;
  error?: string | false;
}

export function RoomPicker({ selectedRoom, onSelect, error }: RoomPickerProps): ReactElement {
  const { t } = useTranslation();
  const [{ width }, handleLayout] = useElementSize();
  const { fontScale } = useWindowDimensions();
  const isNarrow = width > 0 && width < MIN_SINGLE_ROW_WIDTH_PX * fontScale;
  const widthClass = isNarrow ? 'min-w-[28%]' : 'min-w-11';
  function selectRoom(roomType: RoomType): void {
    playHaptic('selection');
    onSelect(roomType);
  }
  return (
    <View onLayout={handleLayout} className="gap-2">
      <Text variant="label" tone="ink-soft">
        {t('common.room')}
      </Text>
      <View role="radiogroup" aria-label={t('common.room')} className="flex-row flex-wrap gap-1">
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
              className={`min-h-[60px] ${widthClass} grow items-center justify-center gap-1 rounded-field border px-1 ${isSelected ? 'border-brass bg-brass-wash' : 'border-groove bg-panel'}`}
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
