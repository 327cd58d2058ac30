import { TYPICAL_ROOM_SIZES, type Analysis, type MaterialItem } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MaterialLists } from '@/components/materials/MaterialLists';
import { MaterialRow } from '@/components/materials/MaterialRow';
import { TotalCard } from '@/components/materials/TotalCard';
import { Checkbox } from '@/components/ui/Checkbox';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatCostRange } from './cost-range';

interface AnalysisMaterialsProps {
  analysis: Analysis;
  selectedIds: string[];
  onSelectionChange(selectedIds: string[]): void;
}

export function AnalysisMaterials({
  analysis,
  selectedIds,
  onSelectionChange,
}: AnalysisMaterialsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'inspiration.result' });
  const { materials, roomType, description, asbestosNote } = analysis;
  const roomSize = TYPICAL_ROOM_SIZES[roomType];
  const selectionAction =
    selectedIds.length === materials.length
      ? { label: t('clearSelection'), onPress: () => onSelectionChange([]) }
      : { label: t('selectAll'), onPress: () => onSelectionChange(materials.map(({ id }) => id)) };

  function renderRow(item: MaterialItem): ReactElement {
    const setSelected = (isSelected: boolean): void =>
      onSelectionChange(isSelected ? [...selectedIds, item.id] : selectedIds.filter((id) => id !== item.id));
    return (
      <MaterialRow
        key={item.id}
        item={item}
        room={{ roomType, roomSize }}
        priceText={formatCostRange(item)}
        leading={
          <Checkbox label={item.name} isChecked={selectedIds.includes(item.id)} onChange={setSelected} />
        }
      />
    );
  }

  return (
    <Section title={t('materials')} action={selectionAction}>
      <Text tone="ink-soft">{description}</Text>
      <MaterialLists materials={materials} asbestosNote={asbestosNote} renderRow={renderRow} />
    </Section>
  );
}

export function AnalysisTotal({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'inspiration.result' });
  const { materials, roomType } = analysis;
  return (
    <TotalCard
      total={formatCostRange(analysis)}
      assumption={t('sizeNote', { room: t(`rooms.${roomType}`), ...TYPICAL_ROOM_SIZES[roomType] })}
      unpricedCount={materials.filter((item) => item.costMinEur === null).length}
    />
  );
}
