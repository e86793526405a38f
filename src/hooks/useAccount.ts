import { useMutation } from "@tanstack/react-query";
import { deleteAccount } from "@/services/accountDeletion";
import { updateProfile } from "@/services/accountService";
import { signOut } from "@/services/authService";

export function useUpdateProfile() {
  return useMutation({ mutationFn: updateProfile });
}

export function useSignOut(onSuccess: () => void) {
  return useMutation({ mutationFn: signOut, onSuccess });
}

export function useDeleteAccount(onSuccess: () => void) {
  return useMutation({ mutationFn: deleteAccount, onSuccess });
}
