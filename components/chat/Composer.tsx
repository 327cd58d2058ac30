import { QUESTION_MAX_LENGTH } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/config/tokens';
import { useAiAccess, type AiLock } from '@/hooks/quota/useAiAccess';
import { setChatDraft, useChatDraftsStore } from '@/stores/chat-drafts';
import { formatNumber } from '@/utils/format';
import { playHaptic } from '@/utils/haptics';

const COUNTER_THRESHOLD = 900;

interface ComposerProps {
  chatId: string;
  isBusy?: boolean;
  /** Receives the trimmed draft, and is responsible for clearing it. */
  onSend(text: string): void;
}

function ComposerNote({ lock, length }: { lock: AiLock | null; length: number }): ReactElement {
  const { t } = useTranslation();
  const isTooLong = length > QUESTION_MAX_LENGTH;
  const showsCounter = length >= COUNTER_THRESHOLD;
  const tone = isTooLong ? 'fault' : 'ink-faint';

  function getNote(): string {
    if (lock) return lock === 'offline' ? t('common.offline') : t(`errors.${lock}`);
    return isTooLong ? t('chat.composer.tooLong') : t('chat.composer.aiNotice');
  }

  return (
    <View className={`flex-row gap-3 ${showsCounter ? 'justify-between' : 'justify-center'}`}>
      <Text aria-live="polite" variant="fine" tone={lock ? 'ink' : tone} className="shrink">
        {getNote()}
      </Text>
      {showsCounter && (
        <Text variant="fine" tone={tone} isTabular className="shrink-0">
          {t('chat.composer.count', { length: formatNumber(length), max: formatNumber(QUESTION_MAX_LENGTH) })}
        </Text>
      )}
    </View>
  );
}

/** Has no `maxLength`, which would cut pasted text without notice. */
export function Composer({ chatId, isBusy = false, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'chat.composer' });
  const { lock, needsPlan, requestAccess } = useAiAccess('chat');
  const draft = useChatDraftsStore((state) => state.draftsByChatId[chatId] ?? '');
  const [isFocused, setIsFocused] = useState(false);
  const text = draft.trim();
  const canSend = lock === null && text.length > 0 && text.length <= QUESTION_MAX_LENGTH;
  const isEnabled = canSend || needsPlan;

  function sendDraft(): void {
    Keyboard.dismiss();
    if (!requestAccess()) return;
    playHaptic('tap');
    onSend(text);
  }

  return (
    <>
      <View
        className={`flex-row items-end gap-1 rounded-sheet bg-panel ${isFocused ? 'border-2 border-brass p-[3px]' : 'border border-edge p-1'}`}
      >
        <TextInput
          multiline
          aria-label={t('label')}
          placeholder={t('placeholder')}
          placeholderTextColor={colors['ink-faint']}
          selectionColor={colors.brass}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          readOnly={isBusy}
          value={draft}
          onChangeText={(newDraft) => setChatDraft(chatId, newDraft)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="max-h-[140px] min-h-11 flex-1 py-2.5 pl-3.5 font-body text-prose text-ink web:outline-none"
        />
        <Touchable
          aria-label={t('send')}
          aria-busy={isBusy}
          disabled={!isEnabled || isBusy}
          onPress={sendDraft}
          className={`h-11 w-11 items-center justify-center rounded-full ${isEnabled ? 'bg-brass' : 'bg-raised'}`}
        >
          {isBusy && isEnabled ? (
            <Spinner tone="brass-ink" />
          ) : (
            <Icon
              name={needsPlan ? 'lock-closed-outline' : 'arrow-up'}
              tone={isEnabled ? 'brass-ink' : 'ink-faint'}
            />
          )}
        </Touchable>
      </View>
      <ComposerNote lock={lock} length={text.length} />
    </>
  );
}
