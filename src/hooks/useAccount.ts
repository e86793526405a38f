import { useMutation } from "@tanstack/react-query";
import { deleteAccount, eraseLocalAccount } from "@/services/accountDeletion";
import { updateProfile } from "@/services/accountService";
import { signOut } from "@/services/authService";
import { useAdapters } from "./useAdapters";

export function useUpdateProfile() {
  return useMutation({ mutationFn: updateProfile });
}

export function useSignOut(onSuccess: () => void) {
  return useMutation({ mutationFn: signOut, onSuccess });
}

export function useDeleteAccount(onSuccess: () => void) {
  const { photoStorage } = useAdapters();
  return useMutation({
    mutationFn: (userId: string) => deleteAccount(userId, photoStorage),
    onSuccess,
  });
}

export function useEraseLocalAccount() {
  const { photoStorage } = useAdapters();
  return useMutation({
    mutationFn: (accountId: string) => eraseLocalAccount(accountId, photoStorage),
  });
}
