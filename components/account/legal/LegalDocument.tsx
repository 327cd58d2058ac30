import { BASIC_QUOTA } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';
import { useSessionStore } from '@/stores/session';
import { OperatorCard } from './OperatorCard';

export const LEGAL_PAGES = ['support', 'terms', 'privacy'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export function LegalDocument({ page }: { page: LegalPage }): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const sections = t(`legal.${page}.sections`, { returnObjects: true, quota: BASIC_QUOTA });
  return (
    <Screen header={<Header fallbackHref={isSignedIn ? '/' : '/welcome'} />}>
      <View className="gap-2">
        <Text role="heading" variant="page">
          {t(`legal.${page}.title`)}
        </Text>
        <Text tone="ink-soft">{t(`legal.${page}.summary`)}</Text>
        {page !== 'support' && (
          <Text variant="fine" tone="ink-faint">
            {t(`legal.${page}.updated`)}
          </Text>
        )}
      </View>
      <OperatorCard />
      <View className="gap-6 pt-2">
        {sections.map(({ title, paragraphs }, index) => (
          <View key={title} className="gap-2">
            <View className="flex-row gap-2">
              <Text variant="crest" tone="brass" isTabular className="min-w-5">
                {index + 1}
              </Text>
              <Text role="heading" aria-level={2} variant="crest" className="flex-1">
                {title}
              </Text>
            </View>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable tone="ink-soft">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </Screen>
  );
}
