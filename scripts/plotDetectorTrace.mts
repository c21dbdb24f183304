/** Draws the figure of docs/detector.md: a synthetic trace and what the detector makes of it. */
import { writeFileSync } from "node:fs";

import { range } from "es-toolkit";

import { buildExcursion, buildFullBow, buildHalfBow, getPalmPose } from "../dev/motion/bows";
import { DEFAULT_SENSOR_OPTIONS, STANDARD_FORM } from "../dev/motion/clips";
import { HANGING_POSE, READING_POSE } from "../dev/motion/keyframes";
import { simulateSensor } from "../dev/motion/sensor";
import { createDetectorState, processSample } from "../watch/typescript/motion/detector";
import { computePitchDeg, computeRollDeg } from "../watch/typescript/motion/vector";

const OUTPUT_PATH = "docs/images/detector-trace.svg";
const PLOT = { left: 60, right: 940, top: 70, bottom: 370, maxDeg: 180, minDeg: -118 };
const COLORS = {
  pitch: "#9a3b22",
  roll: "#1f5f8b",
  text: "#26221d",
  grid: "#d9d4ca",
  excursion: "#f3eee3",
};
const EVENT_LABELS = { palmsJoined: "Palms joined", bow: "Bow counted", ambiguousMotion: "Prompt" };
const ANNOTATIONS = [
  { label: "Reading", timeSec: 0.7, angleDeg: -36 },
  { label: "Half bow", timeSec: 5.45, angleDeg: -42 },
  { label: "Hands land", timeSec: 9.2, angleDeg: -103 },
  { label: "Palms lifted", timeSec: 10.55, angleDeg: 162 },
  { label: "Push up", timeSec: 12.2, angleDeg: -103 },
  { label: "Arm hanging", timeSec: 17.5, angleDeg: -103 },
];

const palmPose = getPalmPose(STANDARD_FORM);
const keyframes = [
  { pose: READING_POSE, durationSec: 1.2 },
  { pose: palmPose, durationSec: 0.8 },
  { pose: palmPose, durationSec: 2 },
  ...buildHalfBow(palmPose, 55, 0.5),
  ...buildFullBow({ ...STANDARD_FORM, durationSec: 9 }),
  ...buildExcursion(palmPose, HANGING_POSE, 1, 2),
  { pose: palmPose, durationSec: 1.5 },
];

const state = createDetectorState(null);
const points = [...simulateSensor(READING_POSE, keyframes, DEFAULT_SENSOR_OPTIONS)]
  .map((sample) => ({
    event: processSample(state, sample),
    isFrame: state.posture.pendingMs === 0,
    isInExcursion: Boolean(state.tracker?.excursion),
    timeSec: sample.timestampMs / 1000,
    pitch: computePitchDeg(state.posture.up),
    roll: computeRollDeg(state.posture.up),
  }))
  .filter((point) => point.isFrame);
const durationSec = Math.max(...points.map((point) => point.timeSec));

function scaleTime(timeSec: number): string {
  return (PLOT.left + ((PLOT.right - PLOT.left) * timeSec) / durationSec).toFixed(1);
}

function scaleAngle(angleDeg: number): string {
  const share = (PLOT.maxDeg - angleDeg) / (PLOT.maxDeg - PLOT.minDeg);
  return (PLOT.top + (PLOT.bottom - PLOT.top) * share).toFixed(1);
}

function drawText(
  x: string | number,
  y: string | number,
  text: string,
  color = COLORS.text,
): string {
  return `<text x="${x}" y="${y}" dy="5" fill="${color}">${text}</text>`;
}

function drawExcursions(): string {
  const outline = points.map(
    (point) => `H${scaleTime(point.timeSec)}V${point.isInExcursion ? PLOT.top : PLOT.bottom}`,
  );
  return `<path d="M${PLOT.left} ${PLOT.bottom}${outline.join("")}" fill="${COLORS.excursion}"/>`;
}

function drawSeries(name: "pitch" | "roll"): string {
  const coordinates = points.map(
    (point) => `${scaleTime(point.timeSec)},${scaleAngle(point[name])}`,
  );
  const dashes = name === "roll" ? "6 3" : "none";
  return `<polyline points="${coordinates.join(" ")}" fill="none" stroke="${COLORS[name]}" stroke-width="2" stroke-dasharray="${dashes}"/>`;
}

const elements = [
  '<rect width="960" height="410" fill="#fff"/>',
  drawExcursions(),
  ...range(-90, 181, 90).flatMap((angleDeg) => [
    `<path d="M${PLOT.left} ${scaleAngle(angleDeg)}H${PLOT.right}" stroke="${COLORS.grid}"/>`,
    drawText(PLOT.left - 26, scaleAngle(angleDeg), `${angleDeg}°`),
  ]),
  ...range(0, durationSec, 5).map((timeSec) =>
    drawText(scaleTime(timeSec), PLOT.bottom + 18, `${timeSec} s`),
  ),
  drawSeries("roll"),
  drawSeries("pitch"),
  ...points.flatMap(({ event, timeSec }) =>
    event === null
      ? []
      : [
          `<path d="M${scaleTime(timeSec)} ${PLOT.top - 6}V${PLOT.bottom}" stroke="${COLORS.text}"/>`,
          drawText(scaleTime(timeSec), PLOT.top - 18, EVENT_LABELS[event.type]),
        ],
  ),
  ...ANNOTATIONS.map(({ label, timeSec, angleDeg }) =>
    drawText(scaleTime(timeSec), scaleAngle(angleDeg), label),
  ),
  drawText(190, 18, "Solid: pitch (0° is level)", COLORS.pitch),
  drawText(500, 18, "Dashed: roll (0° is palm down)", COLORS.roll),
  drawText(810, 18, "Shaded: an excursion"),
];

writeFileSync(
  OUTPUT_PATH,
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 960 410" font-family="sans-serif" font-size="14" text-anchor="middle">\n${elements.join("\n")}\n</svg>\n`,
);
console.log(OUTPUT_PATH);
