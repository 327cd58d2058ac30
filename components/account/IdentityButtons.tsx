import type { IdentityProvider } from '@renolark/contract';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radii } from '@/config/tokens';
import { useIdentityProviders } from '@/hooks/account/useIdentitySignIn';

interface IdentityButtonProps {
  provider: IdentityProvider;
  isBusy: boolean;
  onPress(): void;
}

function IdentityButton({ provider, isBusy, onPress }: IdentityButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`auth.providers.${provider}`);
  // App Review expects Apple's own button, which has no busy state.
  if (provider === 'apple' && Platform.OS === 'ios' && !isBusy) {
    return (
      <AppleAuthenticationButton
        testID="apple-sign-in"
        buttonType={AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={AppleAuthenticationButtonStyle.WHITE}
        cornerRadius={radii.card}
        style={styles.appleButton}
        onPress={onPress}
      />
    );
  }
  return (
    <Button
      variant="outlined"
      icon={`logo-${provider}`}
      label={label}
      busyLabel={isBusy && t('auth.signingIn')}
      onPress={onPress}
    />
  );
}

interface IdentityButtonsProps {
  busyProvider: IdentityProvider | undefined;
  onSelect(provider: IdentityProvider): void;
}

export function IdentityButtons({ busyProvider, onSelect }: IdentityButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const providers = useIdentityProviders();
  if (providers.length === 0) return null;
  return (
    <View role="group" aria-label={t('auth.otherWays')} className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-groove" />
        <Text variant="fine" tone="ink-faint">
          {t('auth.otherWays')}
        </Text>
        <View className="h-px flex-1 bg-groove" />
      </View>
      <View className="flex-row gap-3">
        {providers.map((provider) => (
          <View key={provider} className="flex-1">
            <IdentityButton
              provider={provider}
              isBusy={provider === busyProvider}
              onPress={() => onSelect(provider)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ appleButton: { height: 48 } });
