import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ThirdsGrid(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 border border-brass-light">
      <View className="absolute left-1/3 h-full w-1/3 border-x border-brass-glow" />
      <View className="absolute top-1/3 h-1/3 w-full border-y border-brass-glow" />
    </View>
  );
}
