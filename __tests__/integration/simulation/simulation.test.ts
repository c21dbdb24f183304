/**
 * Runs seeded random practice, edits, travel and faults through the watch core, the phone's services
 * and the server, and compares each copy with `model.ts`. `SIMULATION_DAYS` and `SIMULATION_SEEDS`
 * (comma-separated) choose the run; `npm run test:simulation` runs 100 days on eight seeds.
 */
import { z } from "zod";

import type { Comparisons } from "./comparisons/compareWithModel";
import { runSimulation } from "./runSimulation";

const BASE_TIMEOUT_MS = 120_000;
const TIMEOUT_PER_DAY_MS = 5_000;

const positiveIntegerSchema = z.coerce.number().int().positive();
const { SIMULATION_DAYS = "14", SIMULATION_SEEDS = "1" } = process.env;
const dayCount = positiveIntegerSchema.parse(SIMULATION_DAYS);
const seeds = z.array(positiveIntegerSchema).parse(SIMULATION_SEEDS.split(","));

describe.each(seeds)(`over ${dayCount} days with seed %d`, (seed) => {
  let comparisons: Comparisons;

  beforeAll(
    async () => {
      comparisons = await runSimulation(seed, dayCount);
    },
    BASE_TIMEOUT_MS + dayCount * TIMEOUT_PER_DAY_MS,
  );

  test.each([
    ["the phone holds exactly the user's sessions", "phoneSessions"],
    ["the phone shows each day's totals", "phoneDayTotals"],
    ["the phone shows the streak", "phoneStreak"],
    ["the phone counts every record as backed up", "localRecordCount"],
    ["the phone never counts a record as backed up that is not", "falselyBackedUpCount"],
    ["the watch shows today's count", "watchCount"],
    ["the watch has nothing left to deliver", "watchOutbox"],
    ["the backup has one row for each session", "backupRows"],
    ["the health store has one entry for each session", "healthEntries"],
    ["the server has each day's totals since joining", "groupProgress"],
    ["the second member sees today's group total and the user's streak", "groupDetail"],
    ["the together-days are the dates on which both members practised", "togetherDays"],
  ])("%s", (_title, comparisonName) => {
    const { actual, expected } = comparisons[comparisonName];

    expect(actual).toEqual(expected);
  });
});
