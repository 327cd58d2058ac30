import { Image, type ImageProps } from 'expo-image';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useImageSource } from '@/hooks/useImageSource';
import { useOnReconnect } from '@/hooks/useOnReconnect';
import { Icon } from './Icon';

interface PhotoImageProps extends Pick<ImageProps, 'allowDownscaling' | 'contentFit' | 'onLoad'> {
  /** A user's image on the API, a public URL or a local URI. */
  url: string;
  /** Empty when adjacent text already describes the image. */
  alt: string;
  onError?(): void;
}

function PhotoPlaceholder({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  useOnReconnect(onRetry);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.imageUnavailable')}
      className="absolute inset-0 items-center justify-center"
    >
      <Icon name="image-outline" size={24} tone="ink-faint" />
    </View>
  );
}

function PhotoImage({
  url,
  onError,
  ...imageProps
}: PhotoImageProps & { onError(): void }): ReactElement | null {
  const source = useImageSource(url, onError);
  return (
    source && (
      <Image
        source={source}
        cachePolicy="memory-disk"
        draggable={false}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={imageProps.alt}
        onError={onError}
        {...imageProps}
      />
    )
  );
}

/** An image in a frame that `className` sizes. `children` are drawn over it. */
export function Photo({
  className,
  children,
  onError,
  ...imageProps
}: PropsWithChildren<PhotoImageProps & { className: string }>): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  function handleError(): void {
    setFailedUrl(imageProps.url);
    onError?.();
  }
  return (
    <View className={`overflow-hidden bg-raised ${className}`}>
      {failedUrl === imageProps.url ? (
        <PhotoPlaceholder onRetry={() => setFailedUrl(null)} />
      ) : (
        <PhotoImage key={imageProps.url} onError={handleError} {...imageProps} />
      )}
      {children}
    </View>
  );
}
