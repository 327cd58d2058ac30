import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import type { Tone } from './tones';

export function IconTile({ icon, tone = 'brass' }: { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-field bg-brass-wash">
      <Icon name={icon} tone={tone} />
    </View>
  );
}
