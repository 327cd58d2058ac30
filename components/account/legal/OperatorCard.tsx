import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { OPERATOR } from '@/config/environment';
import { useSessionStore } from '@/stores/session';
import { showSnackbar } from '@/stores/snackbar';

export function OperatorCard(): ReactElement {
  const { t } = useTranslation();
  const userId = useSessionStore((state) => state.session?.user.id);
  const { name, address, supportEmail } = OPERATOR;

  async function composeEmail(): Promise<void> {
    // An account can lack an e-mail address, so the subject identifies it by id.
    const subject = userId ? t('legal.operator.accountSubject', { userId }) : t('common.appName');
    try {
      await Linking.openURL(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`);
    } catch {
      showSnackbar(t('legal.operator.noMailApp', { email: supportEmail }));
    }
  }

  return (
    <Card isFeatured className="gap-3">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="kicker">
          {t('legal.operator.title')}
        </Text>
        <Text selectable>
          {[name, address, supportEmail].filter(Boolean).join('\n') || t('legal.operator.seeStore')}
        </Text>
      </View>
      {Boolean(supportEmail) && (
        <Button
          variant="outlined"
          icon="mail-outline"
          label={t('legal.operator.write')}
          onPress={composeEmail}
        />
      )}
    </Card>
  );
}
