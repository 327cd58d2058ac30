import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { useDeleteMakeover } from '@/hooks/makeover/useMakeoverActions';

export function DeleteMakeoverButton({ makeoverId }: { makeoverId: string }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteMakeover(makeoverId);
  return (
    <DeleteButton
      texts={t('makeover.delete', { returnObjects: true })}
      deletion={deletion}
      onDeleted={() => router.dismissTo('/')}
    />
  );
}
