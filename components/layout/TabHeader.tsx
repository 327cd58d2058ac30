import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';

/** The header of a tab's root screen. `children` is its one action. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{ title: string | ReactElement }>): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="min-h-16 flex-row items-center justify-between gap-3 px-5 pb-2 pt-3"
      style={{ marginTop: top }}
    >
      {typeof title === 'string' ? (
        <Text role="heading" variant="page" className="shrink">
          {title}
        </Text>
      ) : (
        title
      )}
      {children}
    </View>
  );
}
