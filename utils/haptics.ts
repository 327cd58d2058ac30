import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  if (Platform.OS !== 'web') void HAPTIC_EFFECTS[effect]();
}
