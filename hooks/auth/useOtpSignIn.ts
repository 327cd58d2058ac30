import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestOtpCode, verifyOtpCode } from '@/services/auth';
import { startSession } from '@/stores/session';
import { useSignInStore } from '@/stores/sign-in';

export function useRequestOtpCode(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: requestOtpCode,
    onSuccess: (_result, email) => useSignInStore.setState({ pendingEmail: email }),
  });
}

export function useVerifyOtpCode(email: string): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: async (code) => startSession(await verifyOtpCode(email, code)) });
}
