// Renders the sound engine to a WAV file.
import { writeFile } from "node:fs/promises";

import { parseRenderOptions, USAGE } from "./sound/renderOptions";
import { renderWav } from "./sound/renderWav";

try {
  const options = parseRenderOptions(process.argv.slice(2));
  await writeFile(options.output, await renderWav(options));
  console.log(`Wrote ${options.seconds} s to ${options.output}`);
} catch (error) {
  console.error(`${error instanceof Error ? error.message : error}\n\n${USAGE}`);
  process.exitCode = 1;
}
