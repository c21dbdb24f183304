import { millisecondsInHour } from "date-fns/constants";

import { hasErrorCode } from "../../../src/core/api/ApiError";
import { syncInForeground } from "./actions/syncInForeground";
import { type FaultName, FAULTS } from "./faults";
import { formatDateTime } from "./model";
import type { World } from "./world/createWorld";

const FAULT_DURATIONS_HOURS = [3, 6, 12, 24, 60];

/** Runs and logs steps, and ends each fault when its duration has passed. */
export class Scheduler {
  readonly logLines: string[] = [];

  private readonly world: World;
  private readonly endMsByFault = new Map<FaultName, number>();

  constructor(world: World) {
    this.world = world;
  }

  hasActiveFault(): boolean {
    return this.endMsByFault.size > 0;
  }

  /** Resolves with whether `step` succeeded. It may fail only while a fault is active. */
  async runStep(name: string, step: (world: World) => unknown): Promise<boolean> {
    const { clock } = this.world;
    this.logLines.push(`${formatDateTime(clock.getNowMs(), clock.timeZone)} ${name}`);
    try {
      await step(this.world);
      return true;
    } catch (error) {
      this.logLines.push(`  failed: ${error.message}`);
      if (!this.hasActiveFault() || !isInjectedFailure(error)) {
        throw error;
      }
      return false;
    }
  }

  async startFault(name: FaultName): Promise<void> {
    const { clock, random } = this.world;
    // A reinstall loses whatever is not backed up, so the user lets the backup finish first.
    if (name === "reinstall") {
      await this.endAllFaults();
      await syncInForeground(this.world);
    }
    const durationMs = random.pickItem(FAULT_DURATIONS_HOURS) * millisecondsInHour;
    this.endMsByFault.set(name, clock.getNowMs() + durationMs);
    await this.runStep(`start ${name}`, FAULTS[name].start);
  }

  endDueFaults(): Promise<void> {
    return this.endFaultsDueBy(this.world.clock.getNowMs());
  }

  async endAllFaults(): Promise<void> {
    await this.endFaultsDueBy(Infinity);
    if (this.hasActiveFault()) {
      throw new Error(`These faults did not end: ${[...this.endMsByFault.keys()]}`);
    }
  }

  /** A fault whose `end` fails stays active. After the last one, the user opens the app. */
  private async endFaultsDueBy(deadlineMs: number): Promise<void> {
    const dueNames = (Object.keys(FAULTS) as FaultName[]).filter(
      (name) => this.endMsByFault.has(name) && this.endMsByFault.get(name) <= deadlineMs,
    );
    for (const name of dueNames) {
      await this.world.phone.network.waitUntilIdle();
      if (await this.runStep(`end ${name}`, FAULTS[name].end)) {
        this.endMsByFault.delete(name);
      }
    }
    if (dueNames.length > 0 && !this.hasActiveFault()) {
      await syncInForeground(this.world);
    }
  }
}

function isInjectedFailure(error: Error): boolean {
  return (
    hasErrorCode(error, "unreachable", "invalid_response", "unauthenticated") ||
    /FakeStorage write failed|app was killed|database failed to load/.test(error.message)
  );
}
