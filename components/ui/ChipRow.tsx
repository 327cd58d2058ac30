import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

/** Scrolls sideways, edge to edge, from inside the page gutter. */
export function ChipRow({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="group" aria-label={label} className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-0.5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
