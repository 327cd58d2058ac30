import type { Analysis } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { AddMaterialsSheet } from '@/components/planner/AddMaterialsSheet';
import { SafetyBanner } from '@/components/safety/SafetyBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDate } from '@/utils/format';
import { AnalysisHeader } from './AnalysisHeader';
import { AnalysisMaterials, AnalysisTotal } from './AnalysisMaterials';
import { DeleteAnalysisButton } from './DeleteAnalysisButton';
import { Screenshot } from './Screenshot';
import { Swatch } from './Swatch';

function Palette({ colors }: { colors: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <Text role="heading" aria-level={3} variant="label" tone="ink-soft">
        {t('inspiration.result.colors')}
      </Text>
      <View className="flex-row flex-wrap gap-y-3">
        {colors.map((hex) => (
          <View key={hex} className="min-w-[33%] items-center gap-1.5">
            <Swatch hex={hex} size={48} />
            <Text selectable variant="fine" tone="ink-soft" isTabular>
              {hex}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function FinishedAnalysis({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, imageUrl, title, roomType, createdAt, materials } = analysis;
  const roomName = t(`common.rooms.${roomType}`);
  const hasSelection = selectedIds.length > 0;
  useAnnouncement(t('inspiration.result.ready'));

  return (
    <Screen
      header={<AnalysisHeader reportableId={id} />}
      dock={
        <Button
          label={
            hasSelection
              ? t('inspiration.result.add', { count: selectedIds.length })
              : t('inspiration.result.addAll')
          }
          icon="add"
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <View className="gap-8">
        <View className="gap-3">
          <Screenshot url={imageUrl} />
          <SafetyBanner warnings={analysis.safetyWarnings} />
          <View className="my-1 gap-1">
            <Text variant="detail" tone="ink-faint">
              {[roomName, formatDate(createdAt), t('inspiration.result.madeByAi')].join(' · ')}
            </Text>
            <Text role="heading" aria-level={2} variant="section">
              {title || roomName}
            </Text>
          </View>
          <Palette colors={analysis.colors} />
          <AnalysisTotal analysis={analysis} />
        </View>
        <AnalysisMaterials analysis={analysis} selectedIds={selectedIds} onSelectionChange={setSelectedIds} />
        <View className="gap-4">
          <Text variant="fine" tone="ink-faint">
            {t('inspiration.result.disclaimer')}
          </Text>
          <DeleteAnalysisButton analysisId={id} />
        </View>
      </View>
      {isSheetOpen && (
        <AddMaterialsSheet
          materials={hasSelection ? materials.filter((item) => selectedIds.includes(item.id)) : materials}
          roomType={roomType}
          onAdded={() => setSelectedIds([])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
