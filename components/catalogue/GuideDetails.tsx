import type { Guide } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafetyBanner } from '@/components/safety/SafetyBanner';
import { Card, ListCard } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatMeasures } from './format';
import { GuideFacts } from './GuideFacts';
import { GuideSteps } from './GuideSteps';

function SupplySection({ title, items }: { title: string; items: string[] }): ReactElement {
  return (
    <Section title={title}>
      <Card role="list" aria-label={title} className="gap-2">
        {items.map((item, index) => (
          <View key={index} role="listitem" className="flex-row gap-3">
            <Text aria-hidden tone="brass">
              •
            </Text>
            <Text className="flex-1">{formatMeasures(item)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function GuideDetails({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-8">
      <View className="gap-4">
        <SafetyBanner warnings={guide.safetyWarnings} />
        <GuideFacts guide={guide} />
        <Text>{formatMeasures(guide.introduction)}</Text>
      </View>
      <SupplySection title={t('catalogue.guide.tools')} items={guide.tools} />
      <SupplySection title={t('catalogue.guide.materials')} items={guide.materials} />
      <Section title={t('catalogue.guide.steps')}>
        <GuideSteps label={t('catalogue.guide.steps')} steps={guide.steps} />
      </Section>
      <Section title={t('catalogue.guide.tips')}>
        <Card isFeatured className="gap-4">
          {guide.tips.map((tip, index) => (
            <IconLine key={index} icon="bulb-outline" text={formatMeasures(tip)} />
          ))}
        </Card>
      </Section>
      <View className="gap-4">
        <Text variant="fine" tone="ink-faint">
          {t('catalogue.guide.disclaimer')}
        </Text>
        <ListCard>
          <Row
            icon="chatbubble-ellipses-outline"
            title={t('catalogue.guide.askChat')}
            subtitle={t('catalogue.guide.askChatHint')}
            onPress={() => router.push('/chat/new')}
          />
        </ListCard>
      </View>
    </View>
  );
}
