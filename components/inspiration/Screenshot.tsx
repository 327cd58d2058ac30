import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { useElementSize } from '@/hooks/useElementSize';

const MAX_HEIGHT_PX = 320;
const MIN_HEIGHT_PX = 120;

/** Shows an image of any aspect ratio whole. `children` are drawn over its frame. */
export function Screenshot({ url, children }: PropsWithChildren<{ url: string }>): ReactElement {
  const { t } = useTranslation();
  const [{ width }, handleLayout] = useElementSize();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const height = aspectRatio && width ? Math.min(width / aspectRatio, MAX_HEIGHT_PX) : MAX_HEIGHT_PX;
  return (
    <View onLayout={handleLayout} style={{ height, minHeight: MIN_HEIGHT_PX }}>
      <Photo
        url={url}
        alt={t('inspiration.alt')}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        className="flex-1 rounded-photo p-3"
      >
        {children}
      </Photo>
    </View>
  );
}
