import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playHaptic } from '@/utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

// Paper's SegmentedButtons are 40 high and expose no selected state to a browser's screen reader.
export function Segments<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentsProps<Value>): ReactElement {
  function selectOption(value: Value): void {
    playHaptic('selection');
    onSelect(value);
  }
  return (
    <View role="tablist" className="flex-row rounded-card border border-groove bg-panel p-0.5">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectOption(value)}
            className={`min-h-11 shrink grow basis-1/3 items-center justify-center rounded-field border px-1 ${isSelected ? 'border-brass bg-brass-wash' : 'border-transparent bg-transparent'}`}
          >
            <Text variant="label" tone={isSelected ? 'brass' : 'ink-soft'} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
