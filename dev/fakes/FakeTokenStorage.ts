import type { TokenStorage } from "../../src/core/platform/TokenStorage";
import type { StringMap } from "./FakeStorage";

const TOKEN_KEY = "token";

export class FakeTokenStorage implements TokenStorage {
  private readonly items: StringMap;

  constructor(items: StringMap = new Map<string, string>()) {
    this.items = items;
  }

  async readToken(): Promise<string | null> {
    return this.items.get(TOKEN_KEY) ?? null;
  }

  async writeToken(token: string): Promise<void> {
    this.items.set(TOKEN_KEY, token);
  }

  async deleteToken(): Promise<void> {
    this.items.delete(TOKEN_KEY);
  }
}
