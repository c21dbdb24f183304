import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildGroupList, buildMember } from "../../../dev/samples/buildGroups";
import { accountSessionAtom } from "../../../src/atoms/accountAtoms";
import { ACCOUNT, emitSocketEvent, openJoinedGroup } from "../../support/groupScreens";
import { DETAIL_ROUTE, GROUP, OWN_MEMBER, setUpJoinedGroup } from "../../support/joinedGroup";
import { renderApp } from "../../support/renderApp";
import { reopenAppAt } from "../../support/reopenAppAt";
import { fillField, pressButton } from "../../support/userSteps";

const MEMBERSHIP_PATH = `/groups/${GROUP.id}/membership`;

const { api, setGroup } = setUpJoinedGroup();

test("shows the total, the target, the user's share and the together-days", async () => {
  await openJoinedGroup();

  for (const text of ["192", "of 216 bows", "My share 84", "14 days together"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("names each member's streak and status for screen readers", async () => {
  await openJoinedGroup();

  expect(screen.getByLabelText("Lotus, 14-day streak, Finished today")).toBeOnTheScreen();
  expect(
    screen.getByLabelText("Still Water (you), No streak yet, Not finished yet"),
  ).toBeOnTheScreen();
});

test("dates the totals that were cached before midnight", async () => {
  const app = await openJoinedGroup();
  await act(async () => app.services.isOnline.setState(false));

  await reopenAppAt(app, "2027-03-11T05:00:00+09:00");

  expect(screen.getByText("Together on Mar 10")).toBeOnTheScreen();
});

test("lists the user before the other members", async () => {
  await openJoinedGroup();

  const [firstRow] = screen.getAllByRole("group", { name: /streak/ });
  expect(firstRow).toHaveAccessibleName(/^Still Water/);
});

test("takes a member's initial from the first letter, not from a leading emoji", async () => {
  setGroup({ members: [buildMember("🇰🇷 연꽃"), OWN_MEMBER] });

  await openJoinedGroup();

  expect(screen.getByText("연", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("refetches when the socket reconnects", async () => {
  const app = await openJoinedGroup();
  setGroup({ total: 216 });

  await emitSocketEvent(app, { name: "subscribed" });

  expect(await screen.findByText("Target filled")).toBeOnTheScreen();
});

describe("alerts", () => {
  test.each([
    ["Mute alerts", true, "Unmute alerts"],
    ["Unmute alerts", false, "Mute alerts"],
  ])("%s stores isMuted: %s", async (label, isMuted, expectedLabel) => {
    setGroup({ isMuted: !isMuted });
    await openJoinedGroup();
    api.setResponse(`PATCH ${MEMBERSHIP_PATH}`);
    setGroup({ isMuted });

    await pressButton(label);

    expect(await screen.findByRole("button", { name: expectedLabel })).toBeOnTheScreen();
    expect(api.getRequestBodies(`PATCH ${MEMBERSHIP_PATH}`)).toEqual([{ isMuted }]);
  });

  test("are muted with one request after a double tap", async () => {
    await openJoinedGroup();
    api.setResponse(`PATCH ${MEMBERSHIP_PATH}`);
    const muteButton = screen.getByRole("button", { name: "Mute alerts" });

    fireEvent.press(muteButton);
    fireEvent.press(muteButton);

    await screen.findByText("Alerts from this group are muted.");
    expect(api.getRequestBodies(`PATCH ${MEMBERSHIP_PATH}`)).toHaveLength(1);
  });

  test("lead to the phone's settings when the permission is denied", async () => {
    const { notifications } = (await openJoinedGroup()).services;
    await act(async () => notifications.permission.setState("denied"));

    await pressButton("Turn on");

    expect(notifications.systemSettingsOpenCount).toBe(1);
  });
});

describe("the membership", () => {
  async function leaveGroup() {
    api.setResponse(`DELETE ${MEMBERSHIP_PATH}`);
    api.setResponse("GET /groups", buildGroupList());
    await pressButton("Leave group");
    await pressButton("Leave");
  }

  test("ends after a confirmation", async () => {
    await openJoinedGroup();

    await leaveGroup();

    expect(api.getRequestBodies(`DELETE ${MEMBERSHIP_PATH}`)).toHaveLength(1);
  });

  test("ends with a return to the list despite a draft", async () => {
    await openJoinedGroup();
    await fillField("Your note", "Slow");

    await leaveGroup();

    expect(await screen.findByText("Practise in good company")).toBeOnTheScreen();
  });

  test.each([
    [false, "You’re no longer in this group"],
    [true, "This account is suspended"],
  ])("that the server ended is explained (isSuspended: %s)", async (isSuspended, expectedTitle) => {
    const app = await openJoinedGroup();
    api.setError(DETAIL_ROUTE, "not_member");
    api.setResponse("GET /account", { ...ACCOUNT, isSuspended });

    await emitSocketEvent(app, { name: "group:progress", groupId: GROUP.id });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText("Lotus")).toBeNull();
  });

  test("takes a new nickname after a moderator's reset", async () => {
    setGroup({ members: [{ ...OWN_MEMBER, nickname: null }] });
    await openJoinedGroup();
    api.setResponse("PATCH /account", { ...ACCOUNT, nickname: "Heron" });
    await pressButton(/Choose a nickname/);
    await fillField("Nickname", "Heron");
    setGroup({ members: [{ ...OWN_MEMBER, nickname: "Heron" }] });

    await pressButton("Save");

    expect(await screen.findByText("Heron (you)")).toBeOnTheScreen();
  });
});

test("opens the Account screen when the socket's token is refused", async () => {
  const app = await openJoinedGroup();

  await emitSocketEvent(app, { name: "tokenRefused", token: "token" });

  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
});

test("removes the group from the screen at sign-out", async () => {
  const { store } = await openJoinedGroup();

  await act(() => store.get(accountSessionAtom).endSession());

  await screen.findByText("Sign in to continue");
  expect(screen.queryByText("Lotus")).toBeNull();
});

test("offers sign-in when an alert is tapped while signed out", async () => {
  const { notifications } = (await renderApp()).services;

  await act(async () =>
    notifications.pendingDestination.setState({ screen: "GroupDetail", groupId: GROUP.id }),
  );
  await pressButton("Sign in");

  expect(await screen.findByRole("button", { name: "Sign in with Google" })).toBeOnTheScreen();
});
