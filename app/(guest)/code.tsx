import { OTP_CODE_LENGTH } from '@renolark/contract';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeInput } from '@/components/auth/CodeInput';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useVerifyOtpCode } from '@/hooks/auth/useOtpSignIn';
import { useSignInStore } from '@/stores/sign-in';
import { getErrorMessage } from '@/utils/errors';
import { goBack } from '@/utils/navigation';

function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const verification = useVerifyOtpCode(email);

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < OTP_CODE_LENGTH) setErrorMessage(t('auth.code.incomplete'));
    else verification.mutate(submittedCode, { onError: (error) => setErrorMessage(getErrorMessage(error)) });
  }

  function changeCode(newCode: string): void {
    if (newCode === code || verification.isPending) return;
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === OTP_CODE_LENGTH) submitCode(newCode);
  }

  return (
    <Screen
      header={<Header fallbackHref="/welcome" />}
      dock={
        <Button
          label={t('auth.code.check')}
          busyLabel={verification.isPending && t('auth.code.checking')}
          onPress={() => submitCode(code)}
        />
      }
    >
      <View>
        <Text role="heading" variant="page" className="mb-3">
          {t('auth.code.title')}
        </Text>
        <Text tone="ink-soft">{t('auth.code.sentTo')}</Text>
        <Text variant="item">{email}</Text>
        <Button
          variant="text"
          label={t('auth.code.changeAddress')}
          onPress={() => goBack('/welcome')}
          className="-ml-2 self-start"
        />
      </View>
      <View className="gap-3">
        <CodeInput code={code} hasError={errorMessage !== undefined} onChange={changeCode} />
        <FieldError message={errorMessage} />
      </View>
      <ResendCodeButton email={email} onResent={() => changeCode('')} />
    </Screen>
  );
}

export default function CodeScreen(): ReactElement {
  const email = useSignInStore((state) => state.pendingEmail);
  return email ? <CodeForm email={email} /> : <Redirect href="/welcome" />;
}
