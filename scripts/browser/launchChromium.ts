import { type Browser, chromium } from "playwright-core";
import which from "which";

export async function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  const executablePath = await which(process.env.CHROMIUM_PATH ?? "chromium", { nothrow: true });
  if (!executablePath) {
    throw new Error("Chromium was not found. Put `chromium` on PATH, or set CHROMIUM_PATH.");
  }
  return chromium.launch({
    executablePath,
    args: ["--disable-gpu", "--disable-quic", ...extraArguments],
  });
}
