import type { HealthStore } from "../HealthStore";

/** Implemented by `healthStore.ios.ts` and `healthStore.android.ts`. */
export const healthStore: HealthStore;
