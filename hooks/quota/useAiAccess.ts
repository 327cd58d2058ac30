import { getAccessDenial, type AccessDenial, type AiFeature } from '@renolark/contract';
import { router } from 'expo-router';
import { i18n } from '@/i18n';
import { showSnackbar } from '@/stores/snackbar';
import { openUpgradeSheet } from '@/stores/upgrade-sheet';
import { getErrorCode } from '@/utils/errors';
import { useIsOnline } from '../useIsOnline';
import { refreshSubscription, useSubscription } from './useSubscription';

export type AiLock = 'offline' | AccessDenial;

interface AiAccess {
  /** Null while the plan is still loading, so that nothing looks locked by mistake. */
  lock: AiLock | null;
  /** True when `lock` leads to Plans. */
  needsPlan: boolean;
  /** Returns true when unlocked. Otherwise shows the offline notice, Plans or the upgrade sheet. */
  requestAccess(): boolean;
  /** Does the same for a denial by the server, and returns false for any other error. */
  handleDenial(error: unknown): boolean;
}

function presentLock(lock: AiLock, feature: AiFeature): void {
  if (lock === 'offline') showSnackbar(i18n.t('common.offline'));
  else if (lock === 'quota_exceeded' && feature !== 'chat') openUpgradeSheet(feature);
  else router.push('/plans');
}

export function useAiAccess(feature: AiFeature): AiAccess {
  const isOnline = useIsOnline();
  const { data: subscription } = useSubscription();
  const denial = subscription ? getAccessDenial(subscription, feature) : null;
  const lock = isOnline ? denial : 'offline';
  return {
    lock,
    needsPlan: lock === 'plan_required' || lock === 'payment_failed',
    requestAccess() {
      if (lock) presentLock(lock, feature);
      return lock === null;
    },
    handleDenial(error) {
      const code = getErrorCode(error);
      if (code !== 'plan_required' && code !== 'payment_failed' && code !== 'quota_exceeded') return false;
      void refreshSubscription();
      presentLock(code, feature);
      return true;
    },
  };
}
