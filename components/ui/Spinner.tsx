import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors } from '@/config/tokens';
import type { Tone } from './tones';

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ tone = 'brass' }: { tone?: Tone }): ReactElement {
  return (
    <View aria-hidden>
      <ActivityIndicator size={18} color={colors[tone]} />
    </View>
  );
}
