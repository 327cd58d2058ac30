import { parseDecimalInput, ROOM_SIZE_LIMITS, roomSizeSchema, type RoomSize } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

export type Dimension = keyof RoomSize;

interface RoomSizeSheetProps {
  roomSize: RoomSize;
  dimensions: Dimension[];
  onSave(roomSize: RoomSize): void;
  onClose(): void;
}

export function RoomSizeSheet({ roomSize, dimensions, onSave, onClose }: RoomSizeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [editedTexts, setEditedTexts] = useState<Partial<Record<Dimension, string>>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const getText = (dimension: Dimension): string => editedTexts[dimension] ?? String(roomSize[dimension]);
  const parseMetres = (dimension: Dimension) =>
    parseDecimalInput(getText(dimension).replace(/m\s*$/i, ''), 2);

  function getError(dimension: Dimension): string | undefined {
    const { value, error } = parseMetres(dimension);
    if (error) return t(`common.number.${error}`);
    const isInRange = roomSizeSchema.shape[dimension].safeParse(value).success;
    return isInRange ? undefined : t('materials.roomSize.outOfRange', ROOM_SIZE_LIMITS[dimension]);
  }

  function submitSize(): void {
    setWasSubmitted(true);
    const values = Object.fromEntries(
      dimensions.map((dimension) => [dimension, parseMetres(dimension).value]),
    );
    const newSize = roomSizeSchema.safeParse({ ...roomSize, ...values }).data;
    if (newSize) onSave(newSize);
  }

  return (
    <Sheet
      title={t('materials.roomSize.title')}
      onClose={onClose}
      footer={<Button label={t('materials.roomSize.save')} onPress={submitSize} />}
    >
      <Text variant="detail" tone="ink-soft">
        {t('materials.roomSize.intro')}
      </Text>
      {dimensions.map((dimension) => (
        <Field
          key={dimension}
          label={t(`materials.roomSize.${dimension}`)}
          value={getText(dimension)}
          onChangeText={(text) => setEditedTexts({ ...editedTexts, [dimension]: text })}
          onSubmitEditing={submitSize}
          error={wasSubmitted && getError(dimension)}
          inputMode="decimal"
          selectTextOnFocus
        />
      ))}
    </Sheet>
  );
}
