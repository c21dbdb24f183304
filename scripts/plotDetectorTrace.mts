/** Draws the figure of docs/detector.md: a synthetic trace and the detector's events. */
import { writeFileSync } from "node:fs";

import { range } from "es-toolkit";

import { ANNOTATIONS, recordExampleTrace } from "./detectorPlot/exampleTrace";

const OUTPUT_PATH = "docs/images/detector-trace.svg";
const WIDTH = 960;
const HEIGHT = 410;
const PLOT = { left: 60, right: 940, top: 70, bottom: 370, maxDeg: 180, minDeg: -118 };
const ANGLE_TICKS_DEG = [-90, 0, 90, 180];
const TIME_TICK_INTERVAL_SEC = 5;
const COLORS = {
  pitch: "#9a3b22",
  roll: "#1f5f8b",
  text: "#26221d",
  grid: "#d9d4ca",
  excursion: "#f3eee3",
};
const EVENT_LABELS = { palmsJoined: "Palms joined", bow: "Bow counted", ambiguousMotion: "Prompt" };

const points = recordExampleTrace();
const durationSec = Math.max(...points.map((point) => point.timeSec));

function scaleTime(timeSec: number): string {
  return (PLOT.left + ((PLOT.right - PLOT.left) * timeSec) / durationSec).toFixed(1);
}

function scaleAngle(angleDeg: number): string {
  const fraction = (PLOT.maxDeg - angleDeg) / (PLOT.maxDeg - PLOT.minDeg);
  return (PLOT.top + (PLOT.bottom - PLOT.top) * fraction).toFixed(1);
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
    (point) =>
      `${scaleTime(point.timeSec)},${scaleAngle(name === "pitch" ? point.pitchDeg : point.rollDeg)}`,
  );
  const dashes = name === "roll" ? "6 3" : "none";
  return `<polyline points="${coordinates.join(" ")}" fill="none" stroke="${COLORS[name]}" stroke-width="2" stroke-dasharray="${dashes}"/>`;
}

function drawAngleTick(angleDeg: number): string[] {
  const y = scaleAngle(angleDeg);
  return [
    `<path d="M${PLOT.left} ${y}H${PLOT.right}" stroke="${COLORS.grid}"/>`,
    drawText(PLOT.left - 26, y, `${angleDeg}°`),
  ];
}

function drawTimeTick(timeSec: number): string {
  return drawText(scaleTime(timeSec), PLOT.bottom + 18, `${timeSec} s`);
}

function drawEventMarker(timeSec: number, label: string): string[] {
  const x = scaleTime(timeSec);
  return [
    `<path d="M${x} ${PLOT.top - 6}V${PLOT.bottom}" stroke="${COLORS.text}"/>`,
    drawText(x, PLOT.top - 18, label),
  ];
}

const elements = [
  `<rect width="${WIDTH}" height="${HEIGHT}" fill="#fff"/>`,
  drawExcursions(),
  ...ANGLE_TICKS_DEG.flatMap(drawAngleTick),
  ...range(0, durationSec, TIME_TICK_INTERVAL_SEC).map(drawTimeTick),
  drawSeries("roll"),
  drawSeries("pitch"),
  ...points.flatMap(({ event, timeSec }) =>
    event ? drawEventMarker(timeSec, EVENT_LABELS[event.type]) : [],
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
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" font-family="sans-serif" font-size="14" text-anchor="middle">\n${elements.join("\n")}\n</svg>\n`,
);
console.log(OUTPUT_PATH);
