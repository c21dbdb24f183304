import { renderApp } from "./renderApp";
import { openSettingsPage } from "./userSteps";

/** Renders the app, opens Settings and then presses each of `rowTitles`. */
export async function openSettings(...rowTitles: string[]) {
  const app = await renderApp();
  await openSettingsPage(...rowTitles);
  return app;
}
