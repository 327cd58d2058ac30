import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '@/utils/errors';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { WASH_CLASSES, type StatusTone } from './tones';

interface BannerProps extends PropsWithChildren {
  tone: StatusTone;
  icon: IconName;
  title?: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Banner({ tone, icon, title, message, action, children }: BannerProps): ReactElement {
  return (
    <View
      role={tone === 'fault' || tone === 'caution' ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-field p-4 ${WASH_CLASSES[tone]}`}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-1">
        {title !== undefined && (
          <Text variant="item" tone={tone}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text variant="detail">{message}</Text>}
        {children}
        {action && <Button variant="text" className="-mb-2 -ml-2 self-start" {...action} />}
      </View>
    </View>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorBanner({
  error,
  action,
}: { error: Error | null } & Pick<BannerProps, 'action'>): ReactElement | null {
  return (
    error && (
      <Banner tone="fault" icon="alert-circle-outline" message={getErrorMessage(error)} action={action} />
    )
  );
}
