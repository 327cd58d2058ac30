import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

interface OptionFilterProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | undefined;
  onSelect(value: NoInfer<Value> | undefined): void;
}

/** A row of chips with at most one selected. Pressing the selected chip clears the filter. */
export function OptionFilter<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionFilterProps<Value>): ReactElement {
  return (
    <ChipRow label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value === selectedValue ? undefined : option.value)}
        />
      ))}
    </ChipRow>
  );
}
