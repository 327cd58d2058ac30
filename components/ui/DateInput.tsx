import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { colors } from '@/config/tokens';
import { formatCalendarDate } from '@/utils/calendar-date';
import { formatDate } from '@/utils/format';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DateInputProps {
  label: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
  trailing: ReactNode;
}

/** Opens the system's date picker: an inline calendar on iOS, and a dialog on Android. */
export function DateInput({ label, placeholder, value, onChange, trailing }: DateInputProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const displayText = value ? formatDate(value) : placeholder;

  function togglePicker(): void {
    Keyboard.dismiss();
    // The inline calendar opens with today selected, and reports no tap on the selected day.
    if (Platform.OS === 'ios' && !isPickerOpen && !value) onChange(formatCalendarDate(new Date()));
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date: Date): void {
    if (Platform.OS === 'android') setIsPickerOpen(false);
    onChange(formatCalendarDate(date));
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Touchable
          aria-label={`${label}: ${displayText}`}
          onPress={togglePicker}
          className="min-h-[52px] flex-1 flex-row items-center gap-2 rounded-field border border-edge px-4"
        >
          <Text tone={value ? 'ink' : 'ink-faint'} className="flex-1">
            {displayText}
          </Text>
          <Icon name="calendar-outline" tone="brass" />
        </Touchable>
        {trailing}
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant="dark"
          accentColor={colors.brass}
          value={parseISO(value || formatCalendarDate(new Date()))}
          onValueChange={(_event, date) => selectDate(date)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
