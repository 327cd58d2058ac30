import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { Dock } from './Dock';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  dock?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A pushed screen: header, scrolling content inside the gutter, and an optional dock. */
export function Screen({ header, dock, scrollRef, children }: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View className="flex-1 bg-canvas">
      {header}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View className="grow gap-5 px-5 pt-2" style={{ paddingBottom: 24 + (dock ? 0 : bottomInset) }}>
          {children}
        </View>
      </ScrollView>
      {dock && <Dock>{dock}</Dock>}
    </View>
  );
}
