import type { PreviewDevice } from "../../browser/startPreview";

export function getWatchScreen({ tools }: PreviewDevice) {
  return tools.getByRole("region", { name: "Watch screen" });
}

/** Clicks buttons on the watch's screen or among its controls, by accessible name. */
export async function pressWatchButtons({ tools }: PreviewDevice, ...names: string[]) {
  for (const name of names) {
    await tools.getByRole("button", { name, exact: true }).click();
  }
}

/** Sends one wheel event for each step. A positive `stepCount` turns the crown up. */
export async function turnWatchCrown(device: PreviewDevice, stepCount: number) {
  await getWatchScreen(device).evaluate((element, count) => {
    for (let index = 0; index < Math.abs(count); index += 1) {
      element.dispatchEvent(new WheelEvent("wheel", { deltaY: -count, bubbles: true }));
    }
  }, stepCount);
}
