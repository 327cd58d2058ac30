import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/config/tokens';

/** The bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + layout.tabBarClearance;
}
