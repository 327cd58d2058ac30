import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';

interface ChipFieldProps<Option> {
  label: string;
  options: Option[];
  selectedId: string | undefined;
  onSelect(option: Option): void;
}

/** A single choice. The option that is selected at first leads the row, where it is visible without scrolling. */
export function ChipField<Option extends { id: string; name: string }>({
  label,
  options,
  selectedId,
  onSelect,
}: ChipFieldProps<Option>): ReactElement {
  const [leadingId] = useState(selectedId);
  const orderedOptions = [
    ...options.filter(({ id }) => id === leadingId),
    ...options.filter(({ id }) => id !== leadingId),
  ];
  return (
    <View className="gap-1">
      <Text variant="label" tone="ink-soft">
        {label}
      </Text>
      <ChipRow label={label}>
        {orderedOptions.map((option) => (
          <Chip
            key={option.id}
            label={option.name}
            isSelected={option.id === selectedId}
            onPress={() => onSelect(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
