import { screen } from "@testing-library/react-native";
import { Rect } from "react-native-svg";

import { buildBowSession } from "../../../dev/samples/buildSessions";
import { writeMetrics } from "../../../src/core/records/metricsStorage";
import { renderHistory } from "../../support/renderHistory";
import { createTestServices } from "../../support/startTestApp";
import { fireLayout, pressButton, selectOption } from "../../support/userSteps";

const RISING_BPM = [80, 101, 105, 109, 113, 117];

/** Renders History with one session that has a reading for each minute of `bpmByMinute`. */
async function renderWithHeartRate(
  bpmByMinute = RISING_BPM,
  bowsPerMinute = [7, 7, 7, 7, 7, 7],
  services = createTestServices(),
) {
  const session = buildBowSession({ count: 42, durationSec: bowsPerMinute.length * 60 });
  const hrSamples = bpmByMinute.map((bpm, index) => ({ elapsedSec: index * 60, bpm }));
  await writeMetrics(services.storage, session.id, { hrSamples, bowsPerMinute });
  return renderHistory({ services, sessions: [session] });
}

test.each([
  [/from 101 in minute 2 to 117 in the last minute/, RISING_BPM, [7, 7, 7, 7, 7, 7]],
  [/from 101 in minute 2 to 113 in minute 5/, RISING_BPM, [7, 7, 7, 7, 7, 3]],
  [/was 90 in minute 2, and the same in minute 5/, [80, 90, 91, 92, 90], [7, 7, 7, 7, 7]],
  [/sessions of 5 minutes or more/, [80, 90], [7, 7]],
  [/Your pace changed/, RISING_BPM, [7, 7, 7, 7, 4, 4]],
  [/has no heart rate/, [], [7, 7, 7, 7, 7]],
])("shows the note %s", async (expectedText, bpmByMinute, bowsPerMinute) => {
  await renderWithHeartRate(bpmByMinute, bowsPerMinute);

  await pressButton("42 bows");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shades the two compared minutes in the chart", async () => {
  await renderWithHeartRate();
  await pressButton("42 bows");
  const chart = screen.getByRole("img", { name: /between 80 and 117 beats a minute/ });

  await fireLayout(chart, 334, 164);

  expect(chart.findAllByType(Rect).map(({ props }) => props)).toMatchObject([
    { x: 82, width: 50 },
    { x: 282, width: 50 },
  ]);
});

test("reads heart rate from storage only when the detail opens", async () => {
  const services = createTestServices();
  const getMany = jest.spyOn(services.storage, "getMany");
  const countMetricsReads = () =>
    getMany.mock.calls.flat(2).filter((key) => key.startsWith("metrics/")).length;
  await renderWithHeartRate(RISING_BPM, undefined, services);
  await selectOption("Trends");
  await selectOption("List");
  expect(countMetricsReads()).toBe(0);

  await pressButton("42 bows");

  expect(countMetricsReads()).toBe(1);
});

test("offers a retry when the heart rate cannot be read", async () => {
  const { services } = await renderWithHeartRate();
  services.storage.shouldFailReads = true;
  await pressButton("42 bows");
  services.storage.shouldFailReads = false;

  await pressButton("Try again");

  expect(screen.getByRole("img", { name: /Heart rate over the session/ })).toBeOnTheScreen();
});
