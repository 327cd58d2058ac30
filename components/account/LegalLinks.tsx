import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const LINKED_PAGES = ['terms', 'privacy'] as const;

export function LegalLinks({ className = '' }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={`flex-row flex-wrap justify-center gap-x-2 ${className}`}>
      {LINKED_PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => router.push(`/legal/${page}`)}
          className="min-h-11 justify-center rounded-thumbnail px-2"
        >
          <Text variant="fine" tone="ink-soft" className="underline">
            {t(`legal.${page}.title`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
