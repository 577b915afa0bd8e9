import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDevice } from '../context/DeviceContext';
import { useApiClient } from '../hooks/useApiClient';
import { useAuth } from '../hooks/useAuth';
import { useLocale } from '../hooks/useLocale';
import { withClosedRegisters } from '../sync/registerActions';
import {
  confirmPasswordReset,
  deleteCurrentUser,
  requestPasswordReset,
  updateCurrentUser,
} from './generated';
import type { AccountDeletion, PasswordResetConfirmation, User, UserUpdate } from './generated';

// Only the update is idempotent, so the other mutations are not retried.

export function useRequestPasswordReset(): UseMutationResult<unknown, Error, string> {
  const client = useApiClient();
  const locale = useLocale();
  return useMutation({
    mutationFn: (email) => requestPasswordReset({ client, body: { email, locale } }),
    retry: false,
  });
}

export function useConfirmPasswordReset(): UseMutationResult<
  unknown,
  Error,
  PasswordResetConfirmation
> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (body) => confirmPasswordReset({ client, body }),
    retry: false,
  });
}

export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  const client = useApiClient();
  const { storeUser } = useAuth();
  return useMutation({
    mutationFn: async (body) => (await updateCurrentUser({ client, body })).data,
    onSuccess: storeUser,
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, AccountDeletion> {
  const device = useDevice();
  const { client, store, session } = device;
  return useMutation({
    mutationFn: (body) =>
      withClosedRegisters(device, Object.keys(store.getState().registers), async () => {
        await deleteCurrentUser({ client, body });
        await session.signOut();
      }),
    retry: false,
  });
}
