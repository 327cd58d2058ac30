import type { Idea } from '@renolark/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiButton } from '@/components/quota/AiButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { isIdeaWish } from '@/hooks/catalogue/useIdeas';
import { useIsOnline } from '@/hooks/useIsOnline';
import { editDraft, useDraftStore } from '@/stores/makeover-draft';

export function TryIdeaButton({ idea: { roomType, wishText } }: { idea: Idea }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function openForm(): void {
    setIsConfirming(false);
    const draft = useDraftStore.getState();
    editDraft({
      roomType,
      wishText,
      originId: null,
      roomSize: draft.roomType === roomType ? draft.roomSize : null,
    });
    router.push('/makeover/new');
  }

  function handlePress(): void {
    const draftWish = useDraftStore.getState().wishText;
    if (draftWish.trim() === '' || isIdeaWish(draftWish)) openForm();
    else setIsConfirming(true);
  }

  return (
    <>
      {!isOnline && (
        <Text variant="fine" tone="ink-soft" className="text-center">
          {t('common.offline')}
        </Text>
      )}
      <AiButton
        feature="makeover"
        icon="sparkles-outline"
        label={t('catalogue.idea.try')}
        onPress={handlePress}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('catalogue.idea.replaceWish.title')}
          message={t('catalogue.idea.replaceWish.message')}
          confirm={{ variant: 'main', label: t('catalogue.idea.replaceWish.action'), onPress: openForm }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
