import type { SignInProvider } from "@hapjang/contracts/api/account";
import type { SignInCredential } from "@hapjang/contracts/api/auth";

export interface SignIn {
  /** Opens the provider's sign-in page. Resolves with `null` when the user cancels. */
  requestCredential(provider: SignInProvider, nonce: string): Promise<SignInCredential | null>;
}
