import { type DeviceOptions } from "../../scripts/browser/startPreview";
import {
  fillField,
  openTab,
  pressButton,
  selectOption,
} from "../../scripts/screenshots/steps/navigation";
import { setUpPreview } from "../support/setUpPreview";

const preview = setUpPreview();

async function openHistory(options: DeviceOptions = {}) {
  const device = await preview.openDevice(options);
  await openTab(device, "History");
  return device;
}

test("an edited count is still there after a restart", async () => {
  const device = await openHistory();
  const { page, phone } = device;
  await pressButton(device, /^84 bows/);
  await pressButton(device, /Tap to type/);
  await fillField(device, "Bows", "50");
  await pressButton(device, "Save");
  await phone.getByText("Edited", { exact: true }).waitFor();

  await page.reload();
  await openTab(device, "History");

  expect(await phone.getByRole("button", { name: /^50 bows/ }).innerText()).toContain("edited");
});

test("dragging the calendar to the right shows the previous month and selects no dragged day", async () => {
  const { page, phone } = await openHistory();
  const { x, y } = await phone.getByRole("button", { name: /March 7/ }).boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 20, { steps: 10 });
  await page.mouse.up();

  expect(await phone.getByRole("heading", { name: /February/ }).innerText()).toBe(
    "Sunday, February 28",
  );
});

test.each([
  ["en-GB", 0, /\b1 March/],
  ["ko-KR", 1, /^3월 1일/],
])("in %s, draws 1 March 2027 at column index %i", async (locale, expectedIndex, name) => {
  const { phone } = await openHistory({ locale });

  const dayBox = await phone.getByRole("button", { name }).boundingBox();
  const gridBox = await phone.getByTestId("monthPager").boundingBox();

  expect((dayBox.x - gridBox.x) / dayBox.width).toBeCloseTo(expectedIndex, 1);
});

test("pressing a bar selects its week", async () => {
  const device = await openHistory({ sample: "decade" });
  const { phone } = device;
  await selectOption(device, "Trends");

  await phone.getByRole("img", { name: /^Bows\./ }).click({ position: { x: 10, y: 80 } });

  expect(await phone.getByRole("heading", { name: /Dec/ }).innerText()).toBe(
    "Dec 20 – Dec 26, 2026",
  );
});

test("scrolling years down a list of ten years keeps few rows mounted", async () => {
  const device = await openHistory({ sample: "decade" });
  const { page, phone } = device;
  await selectOption(device, "List");
  await phone.getByRole("heading", { name: "Tuesday, March 9" }).hover();

  await page.mouse.wheel(0, 300_000);
  await phone
    .getByRole("heading", { name: /, 202[0-5]$/ })
    .first()
    .waitFor();

  expect(await phone.getByRole("heading", { name: /day, / }).count()).toBeLessThan(30);
});
