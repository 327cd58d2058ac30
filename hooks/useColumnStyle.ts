import { useWindowDimensions, type ViewStyle } from 'react-native';
import { layout } from '@/config/tokens';

/** Fills a phone's width, and centres a fixed-width column in a wider window. */
export function useColumnStyle(): ViewStyle {
  const isWide = useWindowDimensions().width > layout.columnBreakpoint;
  return { alignSelf: 'center', width: isWide ? layout.columnWidth : '100%' };
}
