import { backupRowSchema } from "@hapjang/contracts/api/backup";
import { putProgressEndpoint } from "@hapjang/contracts/api/progress";
import { reportUsageEndpoint } from "@hapjang/contracts/api/usage";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { version } from "../../../package.json";
import { openSettings } from "../../support/openSettings";
import { pressButton, pressRow } from "../../support/userSteps";

test("About shows the app's version", async () => {
  await openSettings("About");

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test("About says that a model wrote the verse renderings", async () => {
  await openSettings("About");

  expect(screen.getByText(/written by an AI language model from the ancient/)).toBeOnTheScreen();
});

test("About says so when a source's page cannot be opened", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("no browser"));
  await openSettings("About");

  await pressRow("CBETA");

  expect(screen.getByText("That page couldn’t be opened.")).toBeOnTheScreen();
});

test("Licences shows the full licence of a font", async () => {
  await openSettings("Licences", "Pretendard");

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test("a licence links to its home page", async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
  await openSettings("Licences", "Pretendard");

  await pressButton("Open its web page");

  expect(Linking.openURL).toHaveBeenLastCalledWith(require("pretendard/package.json").homepage);
});

// A failure here means that the texts under settings.privacy must change too.
test.each([
  ["usage", reportUsageEndpoint.body, ["date"]],
  ["backup", backupRowSchema, ["id", "date", "time", "duration", "count", "target"]],
  ["progress", putProgressEndpoint.body, ["bowCount", "meditationMin", "targetMet", "timeZone"]],
])("the %s request has only the fields that Privacy describes", (_name, schema, expectedFields) => {
  expect(Object.keys(schema.shape)).toEqual(expectedFields);
});
