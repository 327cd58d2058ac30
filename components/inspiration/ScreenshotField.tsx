import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoPrompt } from '@/components/photo/PhotoPrompt';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePickScreenshot } from '@/hooks/inspiration/useScreenshot';
import { setDraftScreenshot, type DraftScreenshot } from '@/stores/inspiration-draft';
import { getErrorMessage } from '@/utils/errors';
import { Screenshot } from './Screenshot';

interface ScreenshotFieldProps {
  screenshot: DraftScreenshot | null;
  error: string | false;
  isReadOnly: boolean;
}

export function ScreenshotField({ screenshot, error, isReadOnly }: ScreenshotFieldProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'inspiration.form' });
  const pick = usePickScreenshot();
  const errorMessage = pick.error ? getErrorMessage(pick.error) : error;
  return (
    <View className="gap-2">
      {screenshot ? (
        <Screenshot url={screenshot.uri}>
          <View className="self-end">
            <IconButton
              surface="veil"
              icon="close"
              label={t('remove')}
              isDisabled={isReadOnly}
              onPress={() => setDraftScreenshot(null)}
            />
          </View>
        </Screenshot>
      ) : (
        <PhotoPrompt
          icon="color-palette-outline"
          tip={t('tip')}
          isLibraryDenied={pick.data === 'denied'}
          hasError={Boolean(errorMessage)}
        >
          <Button
            variant="outlined"
            icon="images-outline"
            label={t('pick')}
            busyLabel={pick.isPending && t('preparing')}
            onPress={pick.mutate}
          />
        </PhotoPrompt>
      )}
      <FieldError message={errorMessage} />
      <Text variant="fine" tone="ink-faint" className="text-center">
        {t('privacy')}
      </Text>
    </View>
  );
}
