import type { ChatMessage } from '@renolark/contract';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { SafetyBanner } from '@/components/safety/SafetyBanner';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useReportAnswer } from '@/hooks/chat/useChats';
import { ProductCard } from './ProductCard';

const LIST_ITEM_PATTERN = /^(•|\d{1,2}\.) (.+)$/;

/** Gives a list item a hanging indent. */
function AnswerLine({ line }: { line: string }): ReactElement {
  const [, marker, content] = LIST_ITEM_PATTERN.exec(line) ?? [];
  if (!marker) return <Text selectable>{line}</Text>;
  return (
    <View className="flex-row gap-1">
      <Text tone="brass" isTabular className="min-w-5">
        {marker}
      </Text>
      <Text selectable className="flex-1">
        {content}
      </Text>
    </View>
  );
}

function AnswerHeader({ answer }: { answer: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const report = useReportAnswer(answer);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="sparkles-outline" size={16} tone="brass" />
      <Text variant="fine" tone="brass" className="flex-1">
        {t('chat.assistantName')}
      </Text>
      <Touchable
        aria-label={t('chat.report')}
        onPress={() => setIsReportOpen(true)}
        className="h-11 w-11 items-end justify-center rounded-field"
      >
        <Icon name="flag-outline" size={16} tone="ink-faint" />
      </Touchable>
      {isReportOpen && <ReportSheet report={report} onClose={() => setIsReportOpen(false)} />}
    </View>
  );
}

export const Answer = memo(function Answer({ answer }: { answer: ChatMessage }): ReactElement {
  const { text, safetyWarnings, asbestosNote, products } = answer;
  return (
    <View className="pt-1">
      <AnswerHeader answer={answer} />
      <View className="gap-3">
        {text.split('\n\n').map((paragraph, paragraphIndex) => (
          <View key={paragraphIndex} className="gap-1">
            {paragraph.split('\n').map((line, lineIndex) => (
              <AnswerLine key={lineIndex} line={line} />
            ))}
          </View>
        ))}
        <SafetyBanner warnings={safetyWarnings} />
        {asbestosNote !== null && (
          <Banner tone="note" icon="information-circle-outline" message={asbestosNote} />
        )}
        {products.length > 0 && (
          <View role="list" className="gap-2">
            {products.map((product, index) => (
              <ProductCard key={index} product={product} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
});
