import { emailSchema } from '@renolark/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Wordmark } from '@/components/layout/Wordmark';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useRequestOtpCode } from '@/hooks/auth/useOtpSignIn';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [emailText, setEmailText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const request = useRequestOtpCode();
  const email = emailSchema.safeParse(emailText).data;

  function submitEmail(): void {
    setWasSubmitted(true);
    if (email && !request.isPending) request.mutate(email, { onSuccess: () => router.push('/code') });
  }

  return (
    <Screen header={isKeyboardVisible && <TabHeader title={<Wordmark />} />}>
      {!isKeyboardVisible && <WelcomeHero />}
      <View className="gap-2">
        <Text role="heading" variant="poster">
          {t('auth.promise')}
        </Text>
        <Text variant="detail" tone="ink-soft">
          {t('auth.pitch')}
        </Text>
      </View>
      <View className="gap-3">
        <ErrorBanner error={request.error} />
        <Field
          label={t('auth.emailLabel')}
          placeholder={t('auth.emailPlaceholder')}
          value={emailText}
          onChangeText={setEmailText}
          onSubmitEditing={submitEmail}
          error={wasSubmitted && !email && t('auth.emailInvalid')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        <Button
          label={t('auth.sendCode')}
          busyLabel={request.isPending && t('auth.sendingCode')}
          onPress={submitEmail}
        />
      </View>
    </Screen>
  );
}
