import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LibraryDeniedNotice } from '@/components/photo/LibraryDeniedNotice';
import { Button } from '@/components/ui/Button';
import { DashedFrame } from '@/components/ui/DashedFrame';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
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
        <DashedFrame tone={errorMessage ? 'fault' : 'brass'} className="gap-4 bg-panel p-6">
          {pick.data === 'denied' ? (
            <LibraryDeniedNotice />
          ) : (
            <View className="items-center gap-2">
              <Icon name="color-palette-outline" size={36} tone="brass" />
              <Text variant="detail" tone="ink-soft" className="text-center">
                {t('tip')}
              </Text>
            </View>
          )}
          <Button
            variant="outlined"
            icon="images-outline"
            label={t('pick')}
            busyLabel={pick.isPending && t('preparing')}
            onPress={pick.mutate}
          />
        </DashedFrame>
      )}
      <FieldError message={errorMessage} />
      <Text variant="fine" tone="ink-faint" className="text-center">
        {t('privacy')}
      </Text>
    </View>
  );
}
