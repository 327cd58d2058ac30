import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/utils/local-image';

/** Returns an element's size, 0 by 0 until it is measured, and the `onLayout` handler that measures it. */
export function useElementSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another reports a width of 0 in a browser.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, handleLayout];
}
