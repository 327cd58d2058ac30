import type { JobErrorCode, Makeover } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobFailure } from '@/components/jobs/JobFailure';
import { Screen } from '@/components/layout/Screen';
import { AiButton } from '@/components/quota/AiButton';
import { SafetyBanner } from '@/components/safety/SafetyBanner';
import { ErrorBanner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { useRetryMakeover } from '@/hooks/makeover/useMakeoverActions';
import { useAiAccess } from '@/hooks/quota/useAiAccess';
import { DeleteMakeoverButton } from './DeleteMakeoverButton';
import { EditAgainButton } from './EditAgainButton';
import { ResultHeader } from './ResultHeader';
import { WishCard } from './WishCard';

function RecoveryActions({
  makeover,
  errorCode,
}: {
  makeover: Makeover;
  errorCode: JobErrorCode;
}): ReactElement {
  const { t } = useTranslation();
  const { handleDenial } = useAiAccess('makeover');
  const retry = useRetryMakeover(makeover);
  const retryAction: ButtonProps = {
    label: t('makeover.failure.retry'),
    busyLabel: retry.isPending && t('makeover.form.starting'),
    onPress: () =>
      retry.mutate(undefined, {
        onSuccess: ({ id }) => router.replace(`/makeover/${id}`),
        onError: (error) => handleDenial(error) && retry.reset(),
      }),
  };

  const isInputRejected = errorCode === 'refused_content' || errorCode === 'no_room';
  return (
    <>
      <ErrorBanner error={retry.error} />
      {isInputRejected && (
        <EditAgainButton
          makeover={makeover}
          label={t(errorCode === 'no_room' ? 'makeover.failure.changePhoto' : 'makeover.failure.changeWish')}
        />
      )}
      <AiButton feature="makeover" variant={isInputRejected ? 'text' : 'main'} {...retryAction} />
      {!isInputRejected && (
        <EditAgainButton makeover={makeover} variant="text" label={t('makeover.failure.edit')} />
      )}
    </>
  );
}

export function FailedMakeover({ makeover }: { makeover: Makeover }): ReactElement {
  const { t } = useTranslation();
  const errorCode = makeover.errorCode ?? 'model_error';
  return (
    <Screen
      header={<ResultHeader makeover={makeover} />}
      dock={<RecoveryActions makeover={makeover} errorCode={errorCode} />}
    >
      <Photo
        url={makeover.sourceImageUrl}
        alt={t('photo.alt')}
        className="aspect-[4/3] w-full rounded-photo p-3"
      >
        <Tag tone="fault" icon="alert-circle-outline" label={t('makeover.tags.failed')} />
      </Photo>
      <JobFailure
        title={t(`makeover.failure.${errorCode}.title`)}
        advice={t(`makeover.failure.${errorCode}.advice`)}
      />
      <SafetyBanner warnings={makeover.safetyWarnings} />
      <WishCard wishText={makeover.wishText} />
      <DeleteMakeoverButton makeoverId={makeover.id} />
    </Screen>
  );
}
