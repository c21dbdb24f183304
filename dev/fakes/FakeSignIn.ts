import type { SignInProvider } from "@hapjang/contracts/api/account";
import { type SignInCredential, signInCredentialSchema } from "@hapjang/contracts/api/auth";

import type { SignIn } from "../../src/core/platform/SignIn";

/** Resolves with the subject to sign in as, or with `null` to cancel. */
type ChooseSubject = () => Promise<string | null>;

/** Gets credentials from the local test issuer in place of Apple and Google. */
export class FakeSignIn implements SignIn {
  chooseSubject: ChooseSubject;
  private readonly issuerUrl: string;

  constructor(issuerUrl = "", chooseSubject: ChooseSubject = async () => null) {
    this.issuerUrl = issuerUrl;
    this.chooseSubject = chooseSubject;
  }

  async requestCredential(
    provider: SignInProvider,
    nonce: string,
  ): Promise<SignInCredential | null> {
    const subject = await this.chooseSubject();
    if (subject === null) {
      return null;
    }
    const response = await fetch(`${this.issuerUrl}/credentials`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ provider, subject, nonce }),
    });
    return signInCredentialSchema.parse(await response.json());
  }
}
