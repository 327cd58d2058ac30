import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import afterImage from '@/assets/welcome-after.webp';
import beforeImage from '@/assets/welcome-before.webp';
import { Wordmark } from '@/components/layout/Wordmark';
import { Tag } from '@/components/ui/Tag';
import { colors } from '@/config/tokens';

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mx-5 -mt-2 min-h-52 grow justify-end">
      <View accessible role="img" aria-label={t('auth.illustrationAlt')} className="absolute inset-0">
        <Image source={afterImage} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        <View className="h-full w-2/5 overflow-hidden">
          <Image source={beforeImage} accessibilityLabel="" style={styles.beforeImage} />
        </View>
        <View className="absolute left-[40%] h-full w-0.5 bg-brass-light" />
      </View>
      <LinearGradient
        colors={[colors.scrim, colors['canvas-clear'], colors['canvas-clear'], colors.veil, colors.canvas]}
        locations={[0, 0.2, 0.6, 0.86, 0.99]}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row flex-wrap items-center justify-between px-5">
        <Wordmark />
        <Tag label={t('auth.illustration')} className="mt-0.5" />
      </View>
    </View>
  );
}

// 250% of the 40% wide clip is the full width, which aligns the two images.
const styles = StyleSheet.create({ beforeImage: { width: '250%', height: '100%' } });
