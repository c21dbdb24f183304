import type { KeyValueStorage } from "../../src/core/platform/KeyValueStorage";

/** The part of `Map` that `FakeStorage` uses. */
export interface StringMap {
  keys(): Iterable<string>;
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
}

export class FakeStorage implements KeyValueStorage {
  readonly items: StringMap;
  shouldFailReads = false;
  shouldFailWrites = false;
  /** Reads wait for this promise, which holds the app in its loading state. */
  readBarrier: Promise<void> = Promise.resolve();

  constructor(items: StringMap = new Map<string, string>()) {
    this.items = items;
  }

  async getAllKeys(): Promise<string[]> {
    await this.checkReadable();
    return [...this.items.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.checkReadable();
    return Object.fromEntries(keys.map((key) => [key, this.items.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.checkWritable();
    Object.entries(entries).forEach(([key, value]) => this.items.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    this.checkWritable();
    keys.forEach((key) => this.items.delete(key));
  }

  private async checkReadable(): Promise<void> {
    await this.readBarrier;
    if (this.shouldFailReads) {
      throw new Error("FakeStorage read failed because shouldFailReads is true");
    }
  }

  private checkWritable(): void {
    if (this.shouldFailWrites) {
      throw new Error("FakeStorage write failed because shouldFailWrites is true");
    }
  }
}
