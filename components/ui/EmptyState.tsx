import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-5 py-8">
      <View className="mb-3 h-[88px] w-[88px] items-center justify-center rounded-sheet border border-brass-hairline bg-brass-wash">
        <Icon name={icon} size={36} tone="brass" />
      </View>
      <Text role="heading" variant="section" className="text-center">
        {title}
      </Text>
      <Text variant="detail" tone="ink-soft" className="max-w-72 text-center">
        {message}
      </Text>
      {action && <Button variant="outlined" className="mt-4 min-w-40" {...action} />}
      {children}
    </View>
  );
}
