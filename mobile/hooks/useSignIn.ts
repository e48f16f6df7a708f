export function useSignIn(): { signIn: () => void; isBusy: boolean } {
  return { signIn: () => undefined, isBusy: false };
}
