import type { Makeover, RoomSize } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useUpdateRoomSize } from '@/hooks/makeover/useMakeoverActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { RoomSizeSheet, type Dimension } from './RoomSizeSheet';

export function RoomSizeRow({ makeover }: { makeover: Makeover }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const update = useUpdateRoomSize(makeover);
  const { roomType, roomSize, isRoomSizeTypical } = makeover;
  const dimensions: Dimension[] =
    roomType === 'terrace' ? ['lengthM', 'widthM'] : ['lengthM', 'widthM', 'heightM'];
  const subtitle = t(isRoomSizeTypical ? 'materials.roomSize.typical' : 'materials.roomSize.measured');

  function saveSize(newSize: RoomSize): void {
    setIsSheetOpen(false);
    update.mutate(newSize);
  }

  return (
    <>
      <ListCard>
        <Row
          icon="resize-outline"
          title={t('materials.roomSize.dimensions', {
            dimensions: dimensions.map((name) => roomSize[name]).join(' × '),
          })}
          subtitle={isOnline ? subtitle : t('common.offline')}
          trailing={<Icon name="create-outline" tone="brass" />}
          isDisabled={!isOnline}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {update.isError && (
        <ErrorBanner
          error={update.error}
          action={{ label: t('common.reload'), onPress: () => saveSize(update.variables) }}
        />
      )}
      {isSheetOpen && (
        <RoomSizeSheet
          roomSize={roomSize}
          dimensions={dimensions}
          onSave={saveSize}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
