import { getThumbnailUrl } from '@renolark/contract';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { Href } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dock } from '@/components/layout/Dock';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { colors } from '@/config/tokens';
import { useElementSize } from '@/hooks/useElementSize';
import { goBack } from '@/utils/navigation';

const HEADER_HEIGHT_PX = 56;
const HEADER_FADE_DISTANCE_PX = 64;
/** Keeps the light status bar legible over a pale picture. */
const STATUS_BAR_GRADIENT = [colors.veil, colors.scrim, colors['canvas-clear']] as const;

/** The list's cached thumbnail shows through while the full picture is loading or unreachable. */
function Cover({ imageUrl }: { imageUrl: string }): ReactElement {
  return (
    <Photo url={getThumbnailUrl(imageUrl)} alt="" className="aspect-[4/3] w-full">
      <Image
        source={imageUrl}
        alt=""
        accessibilityLabel=""
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
    </Photo>
  );
}

interface CoverScreenProps extends PropsWithChildren {
  imageUrl: string;
  kicker: string;
  title: string;
  /** The owning tab, for a screen that was opened by a direct link. */
  fallbackHref: Href;
  dock?: ReactNode;
}

/** A reading page under an edge-to-edge picture. A solid header fades in as the picture scrolls away. */
export function CoverScreen({
  imageUrl,
  kicker,
  title,
  fallbackHref,
  dock,
  children,
}: CoverScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [coverSize, handleCoverLayout] = useElementSize();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollOffset.set(contentOffset.y));
  const fadeEndOffset = Math.max(coverSize.height - top - HEADER_HEIGHT_PX, HEADER_FADE_DISTANCE_PX);
  const headerStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [fadeEndOffset - HEADER_FADE_DISTANCE_PX, fadeEndOffset],
      [0, 1],
      'clamp',
    ),
  }));
  return (
    <View className="flex-1 bg-canvas">
      <View className="absolute left-0 right-0 top-0 z-10">
        <LinearGradient colors={STATUS_BAR_GRADIENT} style={{ height: top }} />
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, headerStyle]}>
          <View
            className="flex-1 justify-center border-b border-groove bg-canvas pl-[76px] pr-5"
            style={{ paddingTop: top }}
          >
            <Text variant="crest" numberOfLines={1}>
              {title}
            </Text>
          </View>
        </Animated.View>
        <View className="justify-center px-5" style={{ height: HEADER_HEIGHT_PX }}>
          <IconButton
            icon="chevron-back"
            surface="veil"
            label={t('common.back')}
            onPress={() => goBack(fallbackHref)}
          />
        </View>
      </View>
      <Animated.ScrollView tabIndex={0} onScroll={handleScroll} showsVerticalScrollIndicator={false}>
        <View onLayout={handleCoverLayout}>
          <Cover imageUrl={imageUrl} />
        </View>
        <View className="gap-4 px-5 pt-5" style={{ paddingBottom: 32 + (dock ? 0 : bottom) }}>
          <View className="gap-2">
            <Text variant="kicker">{kicker}</Text>
            <Text role="heading" variant="page">
              {title}
            </Text>
          </View>
          {children}
        </View>
      </Animated.ScrollView>
      {dock && <Dock>{dock}</Dock>}
    </View>
  );
}
