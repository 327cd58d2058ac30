import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="section" className="shrink">
          {title}
        </Text>
        {action && <Button variant="text" className="-my-2 -mr-2" {...action} />}
      </View>
      {children}
    </View>
  );
}
