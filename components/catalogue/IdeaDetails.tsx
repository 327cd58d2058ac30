import type { Idea } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafetyBanner } from '@/components/safety/SafetyBanner';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { formatCostRange, formatMeasures } from './format';
import { GuideSection } from './GuideSection';

const ADVICE_FIELDS = [
  { field: 'benefits', icon: 'bulb-outline' },
  { field: 'caveats', icon: 'eye-outline' },
  { field: 'labourNote', icon: 'hammer-outline' },
] as const;

export function IdeaDetails({ idea }: { idea: Idea }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-8">
      <View className="gap-3">
        <Card isFeatured className="gap-1">
          <Text variant="label" tone="brass">
            {t('catalogue.idea.typicalCost')}
          </Text>
          <Text variant="section" isTabular>
            {formatCostRange(idea)}
          </Text>
          <Text variant="detail" tone="ink-soft">
            {formatMeasures(idea.costNote)}
          </Text>
        </Card>
        <SafetyBanner warnings={idea.safetyWarnings} />
        {idea.specialistNote !== null && (
          <Banner
            tone="caution"
            icon="warning-outline"
            title={t('catalogue.idea.specialist')}
            message={formatMeasures(idea.specialistNote)}
          />
        )}
      </View>
      <View className="gap-6">
        {ADVICE_FIELDS.map(({ field, icon }) => (
          <View key={field} className="gap-2">
            <View className="flex-row items-center gap-2">
              <Icon name={icon} tone="brass" />
              <Text role="heading" aria-level={2} variant="crest" className="shrink">
                {t(`catalogue.idea.${field}`)}
              </Text>
            </View>
            <Text tone="ink-soft">{formatMeasures(idea[field])}</Text>
          </View>
        ))}
        <View className="flex-row flex-wrap gap-2">
          {idea.tags.map((tag) => (
            <Tag key={tag} tone="brass" label={tag} />
          ))}
        </View>
      </View>
      <GuideSection guides={idea.relatedGuides} />
      <Text variant="fine" tone="ink-faint">
        {t('catalogue.idea.disclaimer')}
      </Text>
    </View>
  );
}
