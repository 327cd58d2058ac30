import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { UpgradeSheet } from '@/components/quota/UpgradeSheet';
import { useStoreTransactions } from '@/hooks/account/useStoreTransactions';
import { useInterruptedPickRecovery } from '@/hooks/makeover/useDraftPhoto';
import { usePlannerSync } from '@/hooks/planner/usePlannerSync';

// Modal screens are cards with a modal animation: a native iOS modal would cover snackbars and menus.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export default function MemberLayout(): ReactElement {
  useInterruptedPickRecovery();
  usePlannerSync();
  useStoreTransactions();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="plans" options={MODAL_OPTIONS} />
        <Stack.Screen name="makeover/camera" options={MODAL_OPTIONS} />
        <Stack.Screen name="makeover/crop" options={MODAL_OPTIONS} />
        <Stack.Screen name="makeover/[id]/compare" options={{ ...MODAL_OPTIONS, animation: 'fade' }} />
      </Stack>
      <UpgradeSheet />
    </>
  );
}
