import { wishTextSchema, type CreatedMakeover, type RoomType } from '@renolark/contract';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { AiButton } from '@/components/quota/AiButton';
import { QuotaCostNote } from '@/components/quota/QuotaCostNote';
import { RoomPicker } from '@/components/rooms/RoomPicker';
import { SafetyBanner } from '@/components/safety/SafetyBanner';
import { ErrorBanner } from '@/components/ui/Banner';
import { useEarlyWarnings } from '@/hooks/makeover/useEarlyWarnings';
import { useSubmitDraft } from '@/hooks/makeover/useSubmitDraft';
import { useAiAccess } from '@/hooks/quota/useAiAccess';
import { useElementSize } from '@/hooks/useElementSize';
import { editDraft, useDraftStore } from '@/stores/makeover-draft';
import { playHaptic } from '@/utils/haptics';
import { PhotoField } from './PhotoField';
import { WishField } from './WishField';

const openResult = ({ id }: CreatedMakeover): void => router.replace(`/makeover/${id}`);

/** A measured size belongs to one room, so choosing another room drops it. */
function selectRoom(roomType: RoomType): void {
  if (roomType !== useDraftStore.getState().roomType) editDraft({ roomType, roomSize: null });
}

export function MakeoverForm(): ReactElement {
  const { t } = useTranslation();
  const draft = useDraftStore();
  const { handleDenial } = useAiAccess('makeover');
  const { submission, uploadProgress } = useSubmitDraft();
  // Success clears the draft, but the form is still visible during the transition to Result.
  const { photo, roomType, wishText, roomSize, projectId } =
    submission.isPending || submission.isSuccess ? submission.variables : draft;
  const warnings = useEarlyWarnings(wishText);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [showsErrors, setShowsErrors] = useState(false);
  const [{ height: wishOffset }, handleUpperFieldsLayout] = useElementSize();
  const scrollRef = useRef<ScrollView>(null);
  const wishInputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (isKeyboardVisible || warnings.length > 0) scrollRef.current?.scrollTo({ y: wishOffset });
  }, [isKeyboardVisible, warnings.length, wishOffset]);

  function submitForm(): void {
    const isComplete = photo && roomType && wishTextSchema.safeParse(wishText).success;
    setShowsErrors(!isComplete);
    if (!isComplete)
      return photo && roomType ? wishInputRef.current?.focus() : scrollRef.current?.scrollTo({ y: 0 });
    playHaptic('tap');
    Keyboard.dismiss();
    submission.mutate(
      { photo, roomType, wishText, roomSize, projectId },
      { onSuccess: openResult, onError: (error) => handleDenial(error) && submission.reset() },
    );
  }

  const busyLabel =
    uploadProgress === undefined
      ? t('makeover.form.starting')
      : t('makeover.form.uploading', { percent: Math.round(uploadProgress * 100) });

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title={t('makeover.new')} />}
      dock={
        <>
          <ErrorBanner error={submission.error} />
          <QuotaCostNote kind="makeover" lead={t('makeover.form.duration')} />
          <AiButton
            feature="makeover"
            icon="sparkles-outline"
            label={t('makeover.form.generate')}
            busyLabel={submission.isPending && busyLabel}
            progress={uploadProgress}
            onPress={submitForm}
          />
        </>
      }
    >
      <View className="gap-4" style={{ pointerEvents: submission.isPending ? 'none' : 'auto' }}>
        <View onLayout={handleUpperFieldsLayout} className="gap-3">
          <PhotoField photo={photo} error={showsErrors && !photo && t('makeover.form.photoMissing')} />
          <RoomPicker
            selectedRoom={roomType}
            onSelect={selectRoom}
            error={showsErrors && !roomType && t('makeover.form.roomMissing')}
          />
        </View>
        <WishField
          inputRef={wishInputRef}
          wishText={wishText}
          roomType={roomType}
          showsError={showsErrors}
          isReadOnly={submission.isPending}
        />
        <SafetyBanner warnings={warnings} />
      </View>
    </Screen>
  );
}
