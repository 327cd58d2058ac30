import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon }: { icon: IconName }): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-field bg-brass-wash">
      <Icon name={icon} tone="brass" />
    </View>
  );
}
