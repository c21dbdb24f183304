const DEGREES_PER_RADIAN = 180 / Math.PI;

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function copyVector({ x, y, z }: Vector): Vector {
  return { x, y, z };
}

export function computeDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCosine(angleDeg: number): number {
  return Math.cos(angleDeg / DEGREES_PER_RADIAN);
}

/** Returns the forearm's elevation for the unit vector `up`: positive with the hand raised. */
export function computePitchDeg(up: Vector): number {
  return Math.asin(up.x) * DEGREES_PER_RADIAN;
}

/** Returns the forearm's rotation for `up`: 0 is palm down, 90 thumb up and 180 palm up. */
export function computeRollDeg(up: Vector): number {
  return Math.atan2(-up.y, up.z) * DEGREES_PER_RADIAN;
}

/** Sets `output` to `input` scaled to length 1. `input` must not be zero. */
export function setUnitVector(output: Vector, input: Vector): void {
  const length = Math.sqrt(computeDotProduct(input, input));
  output.x = input.x / length;
  output.y = input.y / length;
  output.z = input.z / length;
}

/** Advances the first-order low-pass filter `output` by `intervalMs` toward `input`. */
export function applyLowPass(
  output: Vector,
  input: Vector,
  intervalMs: number,
  timeConstantMs: number,
): void {
  // Approximates 1 - exp(-intervalMs / timeConstantMs) with the same result on every platform.
  const weight = intervalMs / (timeConstantMs + intervalMs / 2);
  output.x += weight * (input.x - output.x);
  output.y += weight * (input.y - output.y);
  output.z += weight * (input.z - output.z);
}
