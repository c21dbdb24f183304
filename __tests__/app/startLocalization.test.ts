import { i18nAtom } from "../../src/atoms/preferenceAtoms";
import { createTestServices, startTestApp } from "../support/startTestApp";

test("adopts a new system language on returning to the foreground", async () => {
  const getPreferredLocales = jest.fn(() => ["en-US"]);
  const { store, services } = await startTestApp(createTestServices({ getPreferredLocales }));
  services.isForeground.setState(false);
  getPreferredLocales.mockReturnValue(["ko-KR"]);

  services.isForeground.setState(true);

  expect(store.get(i18nAtom).language).toBe("ko");
});
