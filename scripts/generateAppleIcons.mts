// Renders the app icons and launch images in the asset catalogs of ios/.
import path from "node:path";

import { drawRing, drawSky, ICON_RING, LAUNCH_RING } from "./appleIcons/artwork";
import { launchChromium } from "./browser/launchChromium";

const IOS_DIRECTORY = path.join(import.meta.dirname, "../ios");
const ICON_SIZE_PX = 1024;

const images = [
  ...["Hapjang", "HapjangWatch"].map((targetName) => ({
    file: `${targetName}/Assets.xcassets/AppIcon.appiconset/AppIcon.png`,
    size: { width: ICON_SIZE_PX, height: ICON_SIZE_PX },
    content:
      drawSky({ ridgePercent: 26 }) + drawRing(ICON_RING, { sizePercent: 60, topPercent: 11 }),
    isTransparent: false,
  })),
  {
    file: "Hapjang/Assets.xcassets/LaunchSky.imageset/LaunchSky.png",
    size: { width: 780, height: 1680 },
    content: drawSky({ ridgePercent: 25 }),
    isTransparent: false,
  },
  {
    file: "Hapjang/Assets.xcassets/LaunchRing.imageset/LaunchRing.png",
    size: { width: 720, height: 720 },
    content: drawRing(LAUNCH_RING, { sizePercent: 100, topPercent: 0 }),
    isTransparent: true,
  },
];

const browser = await launchChromium();
try {
  for (const { file, size, content, isTransparent } of images) {
    const page = await browser.newPage({ viewport: size });
    await page.setContent(
      `<svg style="position: fixed; inset: 0" width="100%" height="100%">${content}</svg>`,
    );
    await page.screenshot({ path: path.join(IOS_DIRECTORY, file), omitBackground: isTransparent });
    console.log(`Wrote ios/${file}`);
  }
} finally {
  await browser.close();
}
