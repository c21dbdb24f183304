import type { BowForm } from "./bows";
import { createUniformSource, type DrawUniform } from "./random";
import type { SensorOptions } from "./sensor";

/** A synthetic person and the watch that they wear. */
export interface Subject {
  form: BowForm;
  sensor: SensorOptions;
  /** How far the joined palms sink from the first bow to the last. */
  fatigueDeg: number;
  /** The probability of a rest or another interruption after each bow. */
  interruptionRate: number;
  needsCalibration: boolean;
}

/** What each style changes in the standard form. */
const STYLE_OVERRIDES = {
  standard: () => ({}),
  fast: (draw) => ({ durationSec: draw(3.2, 5), floorHoldWeight: draw(0.15, 0.5) }),
  slow: (draw) => ({ durationSec: draw(11, 15), floorHoldWeight: draw(1, 4) }),
  noPalmLift: () => ({ lift: null }),
  elbowsOut: (draw) => ({
    palmPitchDeg: draw(10, 22),
    palmRollDeg: draw(35, 55),
    floorRollDeg: draw(-5, 12),
  }),
  withRests: () => ({}),
  fatigue: (draw) => ({ palmPitchDeg: draw(40, 55) }),
  elbowsRaised: (draw) => ({
    floorPitchDeg: draw(-55, -30),
    floorRollDeg: draw(10, 45),
    lift: null,
  }),
  limitedRotation: (draw) => ({
    palmPitchDeg: draw(15, 40),
    palmRollDeg: draw(40, 65),
    supportPitchDeg: draw(-50, -28),
    floorRollDeg: draw(15, 38),
    lift: { pitchDeg: draw(0, 20), rollDeg: draw(40, 80) },
  }),
} satisfies Record<string, (draw: DrawUniform) => Partial<BowForm>>;

export type BowStyle = keyof typeof STYLE_OVERRIDES;
export const BOW_STYLES = Object.keys(STYLE_OVERRIDES) as BowStyle[];

function drawStandardForm(draw: DrawUniform): BowForm {
  return {
    palmPitchDeg: draw(20, 58),
    palmRollDeg: draw(50, 88),
    supportPitchDeg: draw(-80, -50),
    floorPitchDeg: draw(-12, 5),
    floorRollDeg: draw(-5, 20),
    lift: { pitchDeg: draw(5, 35), rollDeg: draw(115, 175) },
    impactG: draw(0.2, 2),
    durationSec: draw(5.5, 10),
    floorHoldWeight: draw(0.2, 1),
  };
}

/** A strap that sits rotated on the wrist adds `offsetDeg` to every roll. */
function rotateStrap(form: BowForm, offsetDeg: number): BowForm {
  return {
    ...form,
    palmRollDeg: form.palmRollDeg + offsetDeg,
    floorRollDeg: form.floorRollDeg + offsetDeg,
    lift: form.lift && { ...form.lift, rollDeg: form.lift.rollDeg + offsetDeg },
  };
}

export function createSubject(style: BowStyle, seed: number): Subject {
  const draw = createUniformSource(seed);
  const form = { ...drawStandardForm(draw), ...STYLE_OVERRIDES[style](draw) };
  return {
    form: rotateStrap(form, draw(-20, 20)),
    sensor: {
      wrist: draw(0, 1) < 0.5 ? "left" : "right",
      crownSide: draw(0, 1) < 0.5 ? "left" : "right",
      startTimestampMs: 0,
      sampleRateHz: Math.round(draw(20, 100)),
      noiseG: draw(0.02, 0.15),
      seed: seed + 1,
    },
    fatigueDeg: style === "fatigue" ? draw(20, 35) : draw(0, 6),
    interruptionRate: style === "withRests" ? 0.15 : 0.02,
    needsCalibration: style === "elbowsRaised" || style === "limitedRotation",
  };
}
