import { type Preview, startPreview } from "../../scripts/browser/startPreview";

const START_TIMEOUT_MS = 240_000;

/** Returns an object that is a running preview during the file's tests. Pages close after each. */
export function setUpPreview(): Preview {
  const preview = {} as Preview;
  beforeAll(async () => {
    Object.assign(preview, await startPreview());
  }, START_TIMEOUT_MS);
  afterEach(() => Promise.all(preview.browser.contexts().map((context) => context.close())));
  afterAll(() => preview.stop());
  return preview;
}
