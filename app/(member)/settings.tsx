import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LEGAL_PAGES, type LegalPage } from '@/components/account/legal/LegalDocument';
import { AccountSummary } from '@/components/account/settings/AccountSummary';
import { DeleteAccountButton } from '@/components/account/settings/DeleteAccountButton';
import { SignOutButton } from '@/components/account/settings/SignOutButton';
import { UsageCard } from '@/components/account/settings/UsageCard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

const LEGAL_PAGE_ICONS: Record<LegalPage, IconName> = {
  support: 'help-buoy-outline',
  terms: 'document-text-outline',
  privacy: 'shield-checkmark-outline',
};

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <AccountSummary />
      <View className="gap-3">
        <UsageCard />
        <ListCard>
          {LEGAL_PAGES.map((page) => (
            <Row
              key={page}
              icon={LEGAL_PAGE_ICONS[page]}
              title={t(`legal.${page}.title`)}
              onPress={() => router.push(`/legal/${page}`)}
            />
          ))}
        </ListCard>
      </View>
      <View className="gap-3">
        <SignOutButton />
        <DeleteAccountButton />
      </View>
      <Text variant="fine" tone="ink-faint" className="mt-auto text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
