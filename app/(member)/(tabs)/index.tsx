import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TrendCarousel } from '@/components/catalogue/TrendCarousel';
import { QuotaCard } from '@/components/home/QuotaCard';
import { RecentMakeovers } from '@/components/home/RecentMakeovers';
import { InspirationRow } from '@/components/inspiration/InspirationRow';
import { TabHeader } from '@/components/layout/TabHeader';
import { Wordmark } from '@/components/layout/Wordmark';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarClearance();
  return (
    <View className="flex-1 bg-canvas">
      <TabHeader title={<Wordmark />}>
        <IconButton
          icon="settings-outline"
          label={t('home.settings')}
          onPress={() => router.push('/settings')}
        />
      </TabHeader>
      <ScrollView showsVerticalScrollIndicator={false}>
        <View className="gap-8 px-5 pt-3" style={{ paddingBottom }}>
          <View className="gap-3">
            <Text role="heading" variant="page" className="mb-1">
              {t('home.headline')}
            </Text>
            <QuotaCard />
            <InspirationRow />
          </View>
          <RecentMakeovers />
          <TrendCarousel />
        </View>
      </ScrollView>
    </View>
  );
}
