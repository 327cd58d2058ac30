import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateInputProps } from './DateInput';

/** The native date picker has no web implementation, so a browser uses its own date field. */
export function DateInput({ label, value, onChange, trailing }: DateInputProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <input
        type="date"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={`min-h-[52px] min-w-0 flex-1 rounded-field border border-edge bg-panel px-4 font-body text-prose outline-brass ${value ? 'text-ink' : 'text-ink-faint'}`}
      />
      {trailing}
    </View>
  );
}
