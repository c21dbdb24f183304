import { act, screen } from "@testing-library/react-native";

import { buildNote } from "../../../dev/samples/buildGroups";
import { emitSocketEvent, openJoinedGroup } from "../../support/groupScreens";
import { DETAIL_ROUTE, GROUP, OWN_MEMBER, setUpJoinedGroup } from "../../support/joinedGroup";
import { fillField, pressButton } from "../../support/userSteps";

const NOTE_ROUTE = `POST /groups/${GROUP.id}/notes`;

const { api, setGroup } = setUpJoinedGroup();

function getNoteBox() {
  return screen.getByLabelText("Your note");
}

async function postNote(text: string) {
  await fillField("Your note", text);
  await pressButton("Post note");
}

describe("the note box", () => {
  test("is absent in a silent group", async () => {
    setGroup({ kind: "silent", badgeKey: null });

    await openJoinedGroup();

    expect(screen.queryByLabelText("Your note")).toBeNull();
  });

  test("is disabled after a post, even when the refetch fails", async () => {
    await openJoinedGroup();
    api.setResponse(NOTE_ROUTE, buildNote(OWN_MEMBER, "Slow today."));
    api.setError(DETAIL_ROUTE, "service_unavailable");

    await postNote("Slow today.");

    expect(await screen.findByText("Slow today.")).toBeOnTheScreen();
    expect(getNoteBox()).toBeDisabled();
  });

  test("is disabled after a 409", async () => {
    await openJoinedGroup();
    api.setError(NOTE_ROUTE, "note_already_posted");
    api.setError(DETAIL_ROUTE, "service_unavailable");

    await postNote("Again.");

    expect(await screen.findByText("You’ve already left a note today.")).toBeOnTheScreen();
    expect(getNoteBox()).toBeDisabled();
  });

  test("keeps a refused note and says why", async () => {
    await openJoinedGroup();
    api.setError(NOTE_ROUTE, "text_not_allowed");

    await postNote("Unkind words");

    expect(await screen.findByText(/a word we don’t allow/)).toBeOnTheScreen();
    expect(getNoteBox()).toHaveDisplayValue("Unkind words");
  });

  test("counts an emoji as one character", async () => {
    await openJoinedGroup();

    await fillField("Your note", "🙏🏽".repeat(100));

    expect(screen.getByText("100/100")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Post note" })).toBeEnabled();
  });

  test.each([
    ["101 characters", "a".repeat(101), "Use up to 100 characters."],
    ["a control character", "a\u0007", /can’t be shown/],
  ])("refuses %s without a request", async (_name, text, expectedMessage) => {
    await openJoinedGroup();

    await postNote(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequestBodies(NOTE_ROUTE)).toEqual([]);
  });

  test("cannot post while offline", async () => {
    const { services } = await openJoinedGroup();
    await fillField("Your note", "Slow today.");

    await act(async () => services.isOnline.setState(false));

    expect(screen.getByRole("button", { name: "Post note" })).toBeDisabled();
  });

  test("asks before a draft is discarded", async () => {
    await openJoinedGroup();
    await fillField("Your note", "Slow");

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("stops asking about a draft once the server has the note", async () => {
    const app = await openJoinedGroup();
    await fillField("Your note", "Slow");
    await pressButton("Back");
    setGroup({ hasPostedNote: true });

    await emitSocketEvent(app, { name: "note:new", group: GROUP });

    await screen.findByPlaceholderText("You can write again after midnight");
    expect(screen.queryByText("Discard your changes?")).toBeNull();
  });
});
