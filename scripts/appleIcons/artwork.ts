import { range } from "es-toolkit";

import { dawnColors } from "../../src/theme/colors";

const SKY_STOPS = [0, 0.42, 0.68, 0.86];

interface RingStyle {
  beadCount: number;
  beadRadius: number;
  headBeadRadius: number;
  headBeadGapRad: number;
}

export const LAUNCH_RING: RingStyle = {
  beadCount: 108,
  beadRadius: 2.35,
  headBeadRadius: 5,
  headBeadGapRad: 0.11,
};
/** A wrist mala, because 108 beads merge into a line at the size of an icon. */
export const ICON_RING: RingStyle = {
  beadCount: 21,
  beadRadius: 10,
  headBeadRadius: 15,
  headBeadGapRad: 0.34,
};

/** Returns SVG elements that fill the viewport. `ridgePercent` is the ridges' share of its height. */
export function drawSky({ ridgePercent }: { ridgePercent: number }): string {
  const stops = dawnColors.sky.map(
    (color, index) => `<stop offset="${SKY_STOPS[index]}" stop-color="${color}"/>`,
  );
  return `
    <linearGradient id="sky" x2="0" y2="1">${stops.join("")}</linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <svg y="${100 - ridgePercent}%" height="${ridgePercent}%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <path fill="${dawnColors.farRidge}" d="M0 28C6 24 11 2 18 2S32 42 50 44S72 12 83 12S94 24 100 27V100H0Z"/>
      <path fill="${dawnColors.middleRidge}" d="M0 54C7 52 11 42 19 42S34 60 48 60S70 46 82 46S94 52 100 53V100H0Z"/>
      <path fill="${dawnColors.nearRidge}" d="M0 74C16 66 32 72 50 74S84 64 100 70V100H0Z"/>
    </svg>`;
}

/** Returns a square SVG element, with `sizePercent` and `topPercent` relative to the viewport. */
export function drawRing(
  style: RingStyle,
  { sizePercent, topPercent }: { sizePercent: number; topPercent: number },
): string {
  const radius = 99 - style.headBeadRadius;
  const stepRad = (2 * (Math.PI - style.headBeadGapRad)) / (style.beadCount - 1);
  const beads = range(style.beadCount).map((index) => {
    const angleRad = style.headBeadGapRad + index * stepRad;
    return `<circle cx="${radius * Math.sin(angleRad)}" cy="${radius * Math.cos(angleRad)}" r="${style.beadRadius}"/>`;
  });
  return `
    <svg y="${topPercent}%" height="${sizePercent}%" viewBox="-100 -100 200 200" fill="${dawnColors.gold}">
      ${beads.join("")}<circle cy="${radius}" r="${style.headBeadRadius}"/>
    </svg>`;
}
