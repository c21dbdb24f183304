import { type TurboModule, TurboModuleRegistry } from "react-native";

/** In each method, `type` is "workout" or "mindfulness". */
export interface Spec extends TurboModule {
  isAvailable(): Promise<boolean>;
  /** Resolves with the types whose authorization status is `sharingAuthorized`. */
  getWritableTypes(): Promise<string[]>;
  requestAuthorization(): Promise<void>;
  /** Saves a sample with `sessionId` as its sync identifier, so that saving it again adds none. */
  writeEntry(type: string, sessionId: string, startMs: number, endMs: number): Promise<void>;
  /** Deletes by sync identifier. Resolves when nothing matches, too. */
  deleteEntry(type: string, sessionId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("HealthKitStore");
