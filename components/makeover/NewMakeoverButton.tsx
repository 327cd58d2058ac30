import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiButton } from '@/components/quota/AiButton';

export function NewMakeoverButton({ projectId }: { projectId?: string }): ReactElement {
  const { t } = useTranslation();
  const openForm = (): void =>
    router.push({ pathname: '/makeover/new', params: projectId ? { project: projectId } : {} });
  return <AiButton feature="makeover" icon="camera-outline" label={t('makeover.new')} onPress={openForm} />;
}
