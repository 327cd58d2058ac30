import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { requestOtpCode, verifyOtpCode } from '@/services/auth';
import { startSession } from '@/stores/session';
import { getErrorMessage } from '@/utils/errors';
import { TEST_LOGINS } from '../shared/test-logins';

const INBOX_POLL_INTERVAL_MS = 1000;

/** The dev page listens on loopback only, so on a phone this resolves to undefined. */
async function fetchLatestCode(email = ''): Promise<string | undefined> {
  try {
    const response = await fetch(
      `${process.env.EXPO_PUBLIC_DEV_PAGE_URL}/mail?to=${encodeURIComponent(email)}`,
    );
    const [latestMail]: { text: string }[] = await response.json();
    return latestMail?.text.match(/\d{6}/)?.[0];
  } catch {
    return undefined;
  }
}

export function TestLoginPanel(): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [latestCode, setLatestCode] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    const timer = setInterval(() => fetchLatestCode().then(setLatestCode), INBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function signInAs(email: string): Promise<void> {
    try {
      await requestOtpCode(email);
      const code = await fetchLatestCode(email);
      if (code) await startSession(await verifyOtpCode(email, code));
      else setErrorMessage(`Enter ${email} below. The terminal prints its code.`);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <View
      className="absolute right-2 max-w-72 rounded-card border border-note bg-panel"
      style={{ top: (initialWindowMetrics?.insets.top ?? 0) + 6 }}
    >
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 justify-center rounded-card px-3"
      >
        <Text variant="fine" tone="note">
          {latestCode ? `Test logins · code ${latestCode}` : 'Test logins'}
        </Text>
      </Touchable>
      {isExpanded && (
        <View className="gap-2 px-3 pb-3">
          {Object.values(TEST_LOGINS).map(({ email, label }) => (
            <Button key={email} variant="outlined" label={label} onPress={() => signInAs(email)} />
          ))}
          {errorMessage && (
            <Text variant="detail" tone="fault">
              {errorMessage}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
