import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message?: string | false }): ReactElement | null {
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle-outline" size={16} tone="fault" />
      </View>
      <Text variant="detail" tone="fault" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
