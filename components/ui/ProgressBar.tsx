import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { colors } from '@/config/tokens';
import type { StatusTone } from './tones';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: StatusTone;
  height?: number;
}

export function ProgressBar({ label, progress, tone = 'brass', height = 6 }: ProgressBarProps): ReactElement {
  return (
    <View style={{ height }}>
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={Math.round(progress * 100)}
        progress={progress}
        color={colors[tone]}
        style={{ height, borderRadius: height / 2, backgroundColor: colors['brass-hairline'] }}
      />
    </View>
  );
}
