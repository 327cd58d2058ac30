import { getThumbnailUrl, isJobOpen, type AnalysisSummary } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnalysis } from '@/hooks/inspiration/useAnalyses';
import { formatDate } from '@/utils/format';
import { formatCostRange } from './cost-range';
import { Swatch } from './Swatch';

/** Polls its analysis while it is running. */
export function AnalysisRow({ summary }: { summary: AnalysisSummary }): ReactElement {
  const { t } = useTranslation();
  const wasOpen = isJobOpen(summary.status);
  const { data: polledAnalysis } = useAnalysis(summary.id, wasOpen);
  const analysis = (wasOpen && polledAnalysis) || summary;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/inspiration/${analysis.id}`)}
      className="flex-row items-center gap-3 rounded-card border border-groove bg-panel p-3"
    >
      <Photo url={getThumbnailUrl(analysis.imageUrl)} alt="" className="h-20 w-20 rounded-thumbnail" />
      <View className="flex-1 gap-1.5">
        <Text variant="item" numberOfLines={2}>
          {analysis.title || t('inspiration.untitled')}
        </Text>
        {analysis.colors.length > 0 && (
          <View className="flex-row gap-1">
            {analysis.colors.map((hex) => (
              <Swatch key={hex} hex={hex} size={20} />
            ))}
          </View>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {analysis.status === 'generating' && (
            <Tag tone="brass" icon="time-outline" label={t('makeover.tags.open')} />
          )}
          {analysis.status === 'failed' && (
            <Tag tone="fault" icon="alert-circle-outline" label={t('makeover.tags.failed')} />
          )}
          {analysis.status === 'done' && (
            <Text variant="detail" tone="ink-soft" isTabular>
              {formatCostRange(analysis)}
            </Text>
          )}
          <Text variant="fine" tone="ink-faint">
            {formatDate(analysis.createdAt)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
