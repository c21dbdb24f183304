import { screen } from "@testing-library/react-native";

import {
  buildGroupDetail,
  buildGroupList,
  buildMember,
  buildNote,
} from "../../../dev/samples/buildGroups";
import { ACCOUNT, openJoinedGroup, signIn } from "../../support/groupScreens";
import { openSettings } from "../../support/openSettings";
import { setUpFakeApi } from "../../support/setUpFakeApi";
import { pressButton, pressRow, selectOption } from "../../support/userSteps";

const ownMember = buildMember("Still Water", { uid: ACCOUNT.uid });
const lotus = buildMember("Lotus");
const NOTE = buildNote(lotus, "Buy my cushions.");
const GROUP = buildGroupDetail([lotus, ownMember], { notes: [NOTE] });
const GROUP_AFTER_BLOCK = {
  ...GROUP,
  members: [{ ...lotus, isBlocked: true }, ownMember],
  notes: [],
};
const DETAIL_ROUTE = `GET /groups/${GROUP.id}`;

const api = setUpFakeApi();

beforeEach(() => {
  api.setResponse("GET /groups", buildGroupList({ joined: [GROUP] }));
  api.setResponse(DETAIL_ROUTE, GROUP);
  api.setResponse("POST /reports");
  api.setResponse("POST /blocks");
  api.setResponse(`DELETE /blocks/${lotus.uid}`);
});

async function reportSpam(optionsLabel: string, subjectLabel: string) {
  await pressButton(optionsLabel);
  await pressButton(subjectLabel);
  await selectOption("Spam or advertising");
  await pressButton("Send report");
}

async function blockLotus() {
  await pressButton("Options for Lotus");
  await pressButton(/^Block/);
}

test("offers no options for the user's own row", async () => {
  await openJoinedGroup();

  expect(screen.queryByRole("button", { name: "Options for Still Water" })).toBeNull();
});

test.each([
  ["Report note", "Options for the note by Lotus", { noteId: NOTE.id }],
  ["Report nickname", "Options for Lotus", {}],
])("%s sends the chosen reason", async (subjectLabel, optionsLabel, expectedFields) => {
  await openJoinedGroup();

  await reportSpam(optionsLabel, subjectLabel);

  await screen.findByText(/^Thank you/);
  expect(api.getRequestBodies("POST /reports")).toEqual([
    { targetUid: lotus.uid, reason: "spam", ...expectedFields },
  ]);
});

test("keeps the chosen reason when a report fails", async () => {
  await openJoinedGroup();
  api.setError("POST /reports", "rate_limited");

  await reportSpam("Options for Lotus", "Report note");

  expect(await screen.findByText(/Try again in a minute/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Spam or advertising" })).toBeChecked();
});

test("hides a blocked member's note without a refetch", async () => {
  await openJoinedGroup();
  api.setError(DETAIL_ROUTE, "service_unavailable");

  await blockLotus();

  await screen.findByText("Lotus is blocked.");
  expect(screen.queryByText(NOTE.text)).toBeNull();
});

test("shows the note again and says why when the block fails", async () => {
  await openJoinedGroup();
  api.setError(DETAIL_ROUTE, "service_unavailable");
  api.setError("POST /blocks", "service_unavailable");

  await blockLotus();

  await screen.findByText(/Try again in a minute/);
  expect(await screen.findByText(NOTE.text)).toBeOnTheScreen();
});

test("undoes a block", async () => {
  await openJoinedGroup();
  api.setResponse(DETAIL_ROUTE, GROUP_AFTER_BLOCK);
  await blockLotus();

  await pressButton("Undo");

  expect(await screen.findByText("Lotus is unblocked.")).toBeOnTheScreen();
});

test("shows the note again after unblocking from the member's options", async () => {
  api.setResponse(DETAIL_ROUTE, GROUP_AFTER_BLOCK);
  await openJoinedGroup();
  api.setResponse(DETAIL_ROUTE, GROUP);

  await pressButton("Options for Lotus");
  await pressButton(/^Unblock/);

  expect(await screen.findByText(NOTE.text)).toBeOnTheScreen();
});

test("unblocks from the list in Settings", async () => {
  api.setResponse("GET /blocks", { blockedMembers: [lotus] });
  await signIn(await openSettings());
  await pressRow("Blocked members");
  await screen.findByText("Lotus");
  api.setResponse("GET /blocks", { blockedMembers: [] });

  await pressButton("Unblock Lotus");

  expect(await screen.findByText("No one is blocked")).toBeOnTheScreen();
});
