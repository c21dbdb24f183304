// Writes the list that the Licences screen shows. It runs after each install, and Git ignores the output.
import { mkdirSync, writeFileSync } from "node:fs";

import { buildLicenceCatalog } from "./licences/buildLicenceCatalog";

const OUTPUT_DIRECTORY = "src/features/settings/generated";

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/licences.json`, JSON.stringify(buildLicenceCatalog(".")));
