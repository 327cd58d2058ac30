import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import roomImage from '@/assets/welcome-after.webp';
import { colors } from '@/config/tokens';

/** A veiled room that fades out behind the header and the headline. */
export function PlansBackdrop(): ReactElement {
  return (
    <View aria-hidden className="absolute inset-x-0 top-0 h-80">
      <Image source={roomImage} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.veil, colors.veil, colors.canvas]}
        locations={[0, 0.5, 0.99]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
