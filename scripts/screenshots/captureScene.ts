import { setTimeout as sleep } from "node:timers/promises";

import { uniqBy } from "es-toolkit";

import type { Preview } from "../browser/startPreview";
import { findAccessibilityProblems } from "./findAccessibilityProblems";
import type { Scene } from "./Scene";
import { writeContactSheet } from "./writeContactSheet";

const ANIMATION_DURATION_MS = 600;
const LOCALE_BY_LANGUAGE = { en: "en-US", ko: "ko-KR" };
const EXPECTED_LOG_PATTERNS = [
  // Chromium logs each failed request itself, and the offline and refusal scenes cause those.
  /^(Failed to load resource|WebSocket connection to)/,
  // react-native-web warns about APIs that only a phone supports.
  /^(Animated: `useNativeDriver` is not supported|props.pointerEvents is deprecated)/,
  /^BackHandler is not supported on web/,
  // The scene app-render-error causes this error.
  /Cannot destructure property 'subscribe'/,
  // Scenes are captured with reduced motion.
  /Reduced motion setting is enabled/,
];

/** Every pair of theme, language and width occurs once. */
const VARIANTS = [
  { colorScheme: "light", language: "en", width: 430, height: 860 },
  { colorScheme: "dark", language: "ko", width: 430, height: 860 },
  { colorScheme: "dark", language: "en", width: 320, height: 568 },
  { colorScheme: "light", language: "ko", width: 320, height: 568 },
] as const;
/** A scene with `getTarget` differs only by language. */
const TARGET_VARIANTS = uniqBy(VARIANTS, ({ language }) => language);

async function captureVariant(preview: Preview, scene: Scene, variant: (typeof VARIANTS)[number]) {
  const { colorScheme, language, width, height } = variant;
  const device = await preview.openDevice({
    sample: scene.sample,
    storageFault: scene.storageFault,
    colorScheme,
    reducedMotion: "reduce",
    locale: LOCALE_BY_LANGUAGE[language],
    ...(!scene.getTarget && { viewport: { width, height: scene.height ?? height } }),
  });
  try {
    const context = { ...device, preview, language };
    await scene.prepare?.(context);
    // Removes the hover state of the last clicked element.
    await device.page.mouse.move(0, 0);
    await sleep(ANIMATION_DURATION_MS);
    await device.page.evaluate(() => document.fonts.ready);
    const image = await (scene.getTarget?.(context) ?? device.phone).screenshot();
    const accessibilityProblems = scene.getTarget
      ? []
      : await findAccessibilityProblems(device.page);
    const consoleProblems = device.consoleProblems.filter(
      (text) => !EXPECTED_LOG_PATTERNS.some((pattern) => pattern.test(text)),
    );
    return { image, problems: [...accessibilityProblems, ...consoleProblems] };
  } finally {
    await device.page.close();
  }
}

/** Writes the variants of `scene` side by side to `outputPath`, and returns the problems found. */
export async function captureScene(
  preview: Preview,
  scene: Scene,
  outputPath: string,
): Promise<string[]> {
  const captures = [];
  for (const variant of scene.getTarget ? TARGET_VARIANTS : VARIANTS) {
    captures.push(await captureVariant(preview, scene, variant));
  }
  await writeContactSheet(
    preview.browser,
    captures.map(({ image }) => image),
    outputPath,
  );
  return [...new Set(captures.flatMap(({ problems }) => problems))];
}
