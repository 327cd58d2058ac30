import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafetyBanner } from '@/components/safety/SafetyBanner';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { useQuestionActions, useQuestionAttempts } from '@/hooks/chat/useQuestions';
import { useQuestionWarnings } from '@/hooks/chat/useThread';
import { useAiAccess } from '@/hooks/quota/useAiAccess';
import type { Exchange } from '@/utils/chat-thread';
import { TypingIndicator } from './TypingIndicator';

const SLOW_THRESHOLD_MS = 10_000;

function PendingAnswer({
  startTimeMs,
  retryAction,
}: {
  startTimeMs: number;
  retryAction: ButtonProps;
}): ReactElement {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), startTimeMs + SLOW_THRESHOLD_MS - Date.now());
    return () => clearTimeout(timer);
  }, [startTimeMs]);
  return (
    <>
      <TypingIndicator />
      {isSlow && <Banner tone="note" icon="time-outline" message={t('chat.slow')} action={retryAction} />}
    </>
  );
}

/** Stands where the answer will be: the question's warnings, and then the wait or the failure with a retry. */
export function UnansweredStatus({ exchange }: { exchange: Exchange }): ReactElement {
  const { t } = useTranslation();
  const { requestAccess } = useAiAccess('chat');
  const { retryQuestion } = useQuestionActions();
  const { pendingSinceMs, lastError } = useQuestionAttempts(exchange.question);
  const warnings = useQuestionWarnings(exchange);
  const retryAction = {
    label: t('common.reload'),
    onPress: () => requestAccess() && retryQuestion(exchange.question),
  };

  function renderStatus(): ReactElement {
    if (pendingSinceMs)
      return <PendingAnswer key={pendingSinceMs} startTimeMs={pendingSinceMs} retryAction={retryAction} />;
    if (lastError) return <ErrorBanner error={lastError} action={retryAction} />;
    return <Banner tone="note" icon="time-outline" message={t('chat.unanswered')} action={retryAction} />;
  }

  return (
    <View className="gap-3 pt-3">
      <SafetyBanner warnings={warnings} />
      {renderStatus()}
    </View>
  );
}
