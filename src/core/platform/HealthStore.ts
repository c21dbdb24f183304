/** A bow session is written as a workout, and a meditation as mindful minutes. */
export const HEALTH_ENTRY_TYPES = ["workout", "mindfulness"] as const;
export type HealthEntryType = (typeof HEALTH_ENTRY_TYPES)[number];

export interface HealthEntry {
  type: HealthEntryType;
  sessionId: string;
  startMs: number;
  endMs: number;
}

export interface HealthAccess {
  isAvailable: boolean;
  writableTypes: HealthEntryType[];
}

export interface HealthStore {
  name: "appleHealth" | "healthConnect";
  getAccess(): Promise<HealthAccess>;
  /** Resolves when the system's dialog has closed, whatever the user chose. */
  requestAccess(): Promise<void>;
  /** Writing the same `sessionId` again leaves one entry. */
  writeEntry(entry: HealthEntry): Promise<void>;
  /** Resolves when there is no such entry, too. */
  deleteEntry(type: HealthEntryType, sessionId: string): Promise<void>;
  openSettings(): Promise<void>;
}
