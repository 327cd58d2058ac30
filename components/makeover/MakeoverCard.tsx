import { getThumbnailUrl, isJobOpen, type MakeoverSummary } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMakeover } from '@/hooks/makeover/useMakeover';
import { formatDate } from '@/utils/format';

/** Polls its makeover while it is running. */
export function MakeoverCard({ summary }: { summary: MakeoverSummary }): ReactElement {
  const { t } = useTranslation();
  const wasOpen = isJobOpen(summary.status);
  const { data: polledMakeover } = useMakeover(summary.id, wasOpen);
  const { id, status, roomType, createdAt, sourceImageUrl, resultImageUrl } =
    (wasOpen && polledMakeover) || summary;
  return (
    <Touchable role="link" onPress={() => router.push(`/makeover/${id}`)} className="gap-2 rounded-card">
      <Photo
        url={getThumbnailUrl(resultImageUrl ?? sourceImageUrl)}
        alt=""
        className="aspect-[4/3] w-full rounded-card p-2"
      >
        {isJobOpen(status) && <Tag tone="brass" icon="time-outline" label={t('makeover.tags.open')} />}
        {status === 'failed' && (
          <Tag tone="fault" icon="alert-circle-outline" label={t('makeover.tags.failed')} />
        )}
      </Photo>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-0.5">
        <Text variant="label">{t(`common.rooms.${roomType}`)}</Text>
        <Text variant="fine" tone="ink-faint">
          {formatDate(createdAt)}
        </Text>
      </View>
    </Touchable>
  );
}
