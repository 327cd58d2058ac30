import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { DashedFrame } from '@/components/ui/DashedFrame';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LibraryDeniedNotice } from './LibraryDeniedNotice';

interface PhotoPromptProps extends Pick<ViewProps, 'children' | 'style'> {
  icon: IconName;
  tip: string;
  isLibraryDenied: boolean;
  hasError: boolean;
}

/** The frame that asks for an image. `children` are the buttons that supply one. */
export function PhotoPrompt({
  icon,
  tip,
  isLibraryDenied,
  hasError,
  style,
  children,
}: PhotoPromptProps): ReactElement {
  return (
    <DashedFrame tone={hasError ? 'fault' : 'brass'} className="gap-3 bg-panel px-8 py-6" style={style}>
      {isLibraryDenied ? (
        <LibraryDeniedNotice />
      ) : (
        <View className="mb-1 items-center gap-2">
          <Icon name={icon} size={36} tone="brass" />
          <Text variant="detail" tone="ink-soft" className="text-center">
            {tip}
          </Text>
        </View>
      )}
      {children}
    </DashedFrame>
  );
}
