import type { BadgeCategory } from "@hapjang/contracts/badgeKeys";
import { range } from "es-toolkit/math";

/** Radii are in a view box of 100 by 100 with its origin at the centre. */
interface PetalShape {
  petalCount: number;
  /** Where two petals meet. */
  baseRadius: number;
  /** The radius of the control points beside the tip: lower is more pointed. */
  shoulderRadius: number;
}

const TIP_RADIUS = 49.5;

/** Returns the SVG coordinates at `radius`, `turnFraction` of a turn clockwise from the top. */
export function formatPolarPoint(radius: number, turnFraction: number): string {
  const angle = 2 * Math.PI * turnFraction;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

/** Each petal is two mirrored cubic curves that meet at its tip. */
function buildOutlinePath({ petalCount, baseRadius, shoulderRadius }: PetalShape): string {
  const sideRadius = baseRadius + 0.75 * (shoulderRadius - baseRadius);
  const petalPaths = range(petalCount).map((index) => {
    const formatPoint = (radius: number, petalOffset: number) =>
      formatPolarPoint(radius, (index + petalOffset) / petalCount);
    return [
      `C${formatPoint(sideRadius, -0.42)} ${formatPoint(shoulderRadius, -0.2)} ${formatPoint(TIP_RADIUS, 0)}`,
      `C${formatPoint(shoulderRadius, 0.2)} ${formatPoint(sideRadius, 0.42)} ${formatPoint(baseRadius, 0.5)}`,
    ].join("");
  });
  return `M${formatPolarPoint(baseRadius, -0.5 / petalCount)}${petalPaths.join("")}Z`;
}

/** The colours are the same in both themes. White has a contrast of 4.5 on every `discColor`. */
export const MEDAL_DESIGNS = {
  milestone: {
    outlinePath: buildOutlinePath({ petalCount: 16, baseRadius: 42.5, shoulderRadius: 49.6 }),
    lightColor: "#F2C873",
    darkColor: "#BC7C17",
    discColor: "#A3660E",
  },
  target: {
    outlinePath: buildOutlinePath({ petalCount: 12, baseRadius: 39.5, shoulderRadius: 47 }),
    lightColor: "#F4AE88",
    darkColor: "#BC5433",
    discColor: "#A5462A",
  },
  streak: {
    outlinePath: buildOutlinePath({ petalCount: 21, baseRadius: 44, shoulderRadius: 49.6 }),
    lightColor: "#9C99E2",
    darkColor: "#4D4A9E",
    discColor: "#3B3880",
  },
  dawn: {
    outlinePath: buildOutlinePath({ petalCount: 24, baseRadius: 42, shoulderRadius: 46.5 }),
    lightColor: "#F0AE8B",
    darkColor: "#7A5196",
    discColor: "#694889",
  },
  seasonal: {
    outlinePath: buildOutlinePath({ petalCount: 5, baseRadius: 37, shoulderRadius: 51.2 }),
    lightColor: "#F2ABC1",
    darkColor: "#B84D76",
    discColor: "#A33F67",
  },
  meditation: {
    outlinePath: buildOutlinePath({ petalCount: 8, baseRadius: 37.5, shoulderRadius: 47.5 }),
    lightColor: "#93D5C5",
    darkColor: "#348374",
    discColor: "#28685C",
  },
} satisfies Record<BadgeCategory, unknown>;
