import { emailSchema, type IdentityProvider } from '@renolark/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IdentityButtons } from '@/components/account/IdentityButtons';
import { LegalLinks } from '@/components/account/LegalLinks';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Wordmark } from '@/components/layout/Wordmark';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useIdentitySignIn } from '@/hooks/account/useIdentitySignIn';
import { useRequestOtpCode } from '@/hooks/auth/useOtpSignIn';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [emailText, setEmailText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const codeRequest = useRequestOtpCode();
  const identitySignIn = useIdentitySignIn();
  const isBusy = codeRequest.isPending || identitySignIn.isPending;
  const email = emailSchema.safeParse(emailText).data;

  function submitEmail(): void {
    setWasSubmitted(true);
    if (!email || isBusy) return;
    identitySignIn.reset();
    codeRequest.mutate(email, { onSuccess: () => router.push('/code') });
  }

  function signInWith(provider: IdentityProvider): void {
    if (isBusy) return;
    setWasSubmitted(false);
    codeRequest.reset();
    identitySignIn.mutate(provider);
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
        <ErrorBanner error={codeRequest.error ?? identitySignIn.error} />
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
          busyLabel={codeRequest.isPending && t('auth.sendingCode')}
          onPress={submitEmail}
        />
        <IdentityButtons
          busyProvider={identitySignIn.isPending ? identitySignIn.variables : undefined}
          onSelect={signInWith}
        />
        <View className="-mb-4 mt-1">
          <Text variant="fine" tone="ink-faint" className="text-center">
            {t('auth.agreement')}
          </Text>
          <LegalLinks className="-mt-2" />
        </View>
      </View>
    </Screen>
  );
}
