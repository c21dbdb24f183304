import type { TFunction } from "i18next";
import type { BrowserContextOptions, Locator, Page } from "playwright-core";

import type { PreviewOptions } from "../../dev/preview/previewOptions";
import { createI18n } from "../../src/core/i18n/createI18n";
import { selectLocale } from "../../src/core/i18n/selectLocale";
import { forkServer } from "../forkServer";
import { launchChromium } from "./launchChromium";

interface PreviewUrls {
  previewUrl: string;
  apiUrl: string;
}

interface StartOptions {
  /** Where the clocks of the server and of every phone start. */
  now?: string;
  mode?: "development" | "production";
  chromiumArguments?: string[];
}

export type DeviceOptions = Partial<Omit<PreviewOptions, "now">> & BrowserContextOptions;

/** One phone and watch, with storage of their own. */
export interface PreviewDevice {
  page: Page;
  phone: Locator;
  /** The dev watch and the dev controls. */
  tools: Locator;
  /** Translates into the language of the device's locale. */
  t: TFunction;
  /** The console errors and warnings and the uncaught exceptions so far. */
  consoleProblems: string[];
}

function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (["error", "warning"].includes(message.type())) {
      problems.push(message.text());
    }
  });
  return problems;
}

/** Starts the API on a throwaway database, a build of the preview, and Chromium. */
export async function startPreview({
  now = "2027-03-10T09:00:00+09:00",
  mode = "development",
  chromiumArguments,
}: StartOptions = {}) {
  const clockOffsetMs = Date.parse(now) - Date.now();
  const server = await forkServer<PreviewUrls>("scripts/browser/servePreview.mts", [
    mode,
    String(clockOffsetMs),
  ]);
  const { previewUrl, apiUrl } = server.readyMessage;
  const browser = await launchChromium(chromiumArguments).catch(async (error: unknown) => {
    await server.stop();
    throw error;
  });

  async function openDevice({
    sample = "weeks",
    storageFault,
    locale = "en-US",
    ...contextOptions
  }: DeviceOptions = {}): Promise<PreviewDevice> {
    const page = await browser.newPage({
      locale,
      timezoneId: "Asia/Seoul",
      viewport: { width: 1280, height: 900 },
      ...contextOptions,
    });
    const consoleProblems = collectConsoleProblems(page);
    const query = new URLSearchParams({
      sample,
      now: new Date(Date.now() + clockOffsetMs).toISOString(),
      ...(storageFault && { storageFault }),
    });
    await page.goto(`${previewUrl}?${query}`);
    const phone = page.getByTestId("phone");
    await phone.waitFor().catch((cause: unknown) => {
      throw new Error(`The preview did not render:\n${consoleProblems.join("\n")}`, { cause });
    });
    const { t } = createI18n(selectLocale("system", [locale]).language);
    return { page, phone, tools: page.getByTestId("tools"), t, consoleProblems };
  }

  async function stop() {
    await browser.close();
    await server.stop();
  }

  return { previewUrl, apiUrl, browser, openDevice, stop };
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;
