import type { Browser } from "playwright-core";

/** Writes the PNG `images` side by side to `outputPath`. */
export async function writeContactSheet(browser: Browser, images: Buffer[], outputPath: string) {
  const page = await browser.newPage({ viewport: { width: 1600, height: 900 } });
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString("base64")}">`,
  );
  await page.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 12px; padding: 12px; background: #888">${imageTags.join("")}</main>`,
  );
  await page.locator("main").screenshot({ path: outputPath });
  await page.close();
}
