import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { floatingShadow } from '@/config/tokens';
import { playHaptic } from '@/utils/haptics';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'ideas', icon: 'bulb' },
  { name: 'guides', icon: 'book' },
  { name: 'chats', icon: 'chatbubble-ellipses' },
  { name: 'projects', icon: 'clipboard' },
] as const;

const SUPPORTS_BLUR = Platform.OS !== 'android';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const activeName = state.routes[state.index]?.name;
  function selectTab(name: string): void {
    playHaptic('selection');
    navigation.navigate(name);
  }
  return (
    <View
      className="absolute left-4 right-4 overflow-hidden rounded-photo border border-brass-hairline"
      style={{ bottom: insets.bottom + 12, boxShadow: floatingShadow }}
    >
      {SUPPORTS_BLUR && <BlurView intensity={80} tint="dark" style={StyleSheet.absoluteFill} />}
      <View role="tablist" className={`min-h-16 flex-row p-1 ${SUPPORTS_BLUR ? 'bg-veil' : 'bg-panel'}`}>
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeName;
          const tone = isActive ? 'brass' : 'ink-soft';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => selectTab(name)}
              className="flex-1 items-center justify-center gap-0.5 rounded-card pt-1"
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} tone={tone} />
              <Text variant="fine" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
              <View className={`h-0.5 w-[18px] rounded-full ${isActive ? 'bg-brass' : 'bg-transparent'}`} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
