import {
  HEALTH_ENTRY_TYPES,
  type HealthAccess,
  type HealthEntry,
  type HealthEntryType,
  type HealthStore,
} from "../../src/core/platform/HealthStore";

export class FakeHealthStore implements HealthStore {
  name: HealthStore["name"] = "appleHealth";
  isAvailable = true;
  writableTypes: HealthEntryType[] = [];
  /** What the user allows in the system's dialog. */
  typesToGrant: HealthEntryType[] = [...HEALTH_ENTRY_TYPES];
  shouldFailWrites = false;
  readonly entryBySessionId = new Map<string, HealthEntry>();

  async getAccess(): Promise<HealthAccess> {
    return { isAvailable: this.isAvailable, writableTypes: this.writableTypes };
  }

  async requestAccess(): Promise<void> {
    this.writableTypes = this.typesToGrant;
  }

  async writeEntry(entry: HealthEntry): Promise<void> {
    this.checkWritable(entry.type);
    this.entryBySessionId.set(entry.sessionId, entry);
  }

  async deleteEntry(type: HealthEntryType, sessionId: string): Promise<void> {
    this.checkWritable(type);
    this.entryBySessionId.delete(sessionId);
  }

  /** Acts as a user who allows every type in the system's settings. */
  async openSettings(): Promise<void> {
    this.writableTypes = [...HEALTH_ENTRY_TYPES];
  }

  private checkWritable(type: HealthEntryType): void {
    if (this.shouldFailWrites || !this.writableTypes.includes(type)) {
      throw new Error(`FakeHealthStore refused a write of type "${type}"`);
    }
  }
}
