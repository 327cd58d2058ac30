import type { Account } from '@renolark/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { i18n } from '@/i18n';
import { deleteAccount, fetchAccount } from '@/services/account';
import { clearSession } from '@/stores/session';
import { showSnackbar } from '@/stores/snackbar';
import { getErrorCode } from '@/utils/errors';

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: ['account'], queryFn: fetchAccount });
}

/** Both outcomes that end the session unmount Settings, so they are reported from here. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      await clearSession();
      showSnackbar(i18n.t('settings.deletion.done'));
    },
    async onError(error) {
      // An earlier attempt whose reply was lost may have deleted the account, so the local data goes too.
      if (getErrorCode(error) !== 'unauthorized') return;
      await clearSession();
      showSnackbar(i18n.t('settings.deletion.signedOut'));
    },
  });
}
