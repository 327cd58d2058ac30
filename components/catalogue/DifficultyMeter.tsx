import { GUIDE_DIFFICULTIES, type GuideDifficulty } from '@renolark/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const BAR_HEIGHT_CLASSES = ['h-1.5', 'h-2.5', 'h-3.5'];

/** Decorative: the text beside it names the difficulty. */
export function DifficultyMeter({ difficulty }: { difficulty: GuideDifficulty }): ReactElement {
  const filledBarCount = GUIDE_DIFFICULTIES.indexOf(difficulty) + 1;
  return (
    <View aria-hidden className="flex-row items-end gap-0.5">
      {BAR_HEIGHT_CLASSES.map((heightClass, index) => (
        <View
          key={heightClass}
          className={`w-1 rounded-full ${heightClass} ${index < filledBarCount ? 'bg-brass' : 'bg-groove'}`}
        />
      ))}
    </View>
  );
}
