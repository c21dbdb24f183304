import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

export type WearStatus = { isPaired: boolean; isReachable: boolean };

/** The Android phone's end of the Wearable Data Layer. */
export interface Spec extends TurboModule {
  getStatus(): Promise<WearStatus>;
  /** Sends `text` through `MessageClient` to each reachable watch. */
  sendMessage(text: string): Promise<void>;
  /** Stores `text` as an urgent `DataClient` item. */
  updateContext(text: string): Promise<void>;
  /** Returns and clears the received messages, including those from before JavaScript started. */
  takeMessages(): Promise<string[]>;
  readonly onMessagesAvailable: CodegenTypes.EventEmitter<void>;
  readonly onStatusChanged: CodegenTypes.EventEmitter<WearStatus>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WearDataLayer");
