import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

export function IconLine({
  icon,
  text,
  tone = 'brass',
}: {
  icon: IconName;
  text: string;
  tone?: Tone;
}): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} tone={tone} />
      </View>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
