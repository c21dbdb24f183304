import { renderApp } from "./renderApp";
import { openTab } from "./userSteps";

export async function renderHistory(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab("History");
  return app;
}
