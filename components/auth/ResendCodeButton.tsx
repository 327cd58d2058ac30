import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useRequestOtpCode } from '@/hooks/auth/useOtpSignIn';
import { showSnackbar } from '@/stores/snackbar';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email, onResent }: { email: string; onResent(): void }): ReactElement {
  const { t } = useTranslation();
  const request = useRequestOtpCode();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  function handleSuccess(): void {
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    showSnackbar(t('auth.code.resent'));
    onResent();
  }

  return (
    <>
      <ErrorBanner error={request.error} />
      <Button
        variant="text"
        label={
          remainingSeconds > 0
            ? t('auth.code.resendIn', { seconds: remainingSeconds })
            : t('auth.code.resend')
        }
        isDisabled={remainingSeconds > 0}
        busyLabel={request.isPending && t('auth.sendingCode')}
        onPress={() => request.mutate(email, { onSuccess: handleSuccess })}
      />
    </>
  );
}
