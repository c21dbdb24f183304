import { act, screen, userEvent } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import {
  buildGroup,
  buildGroupDetail,
  buildGroupList,
  buildMember,
} from "../../../dev/samples/buildGroups";
import { buildBowSession } from "../../../dev/samples/buildSessions";
import { ACCOUNT, openGroupsTab, signIn } from "../../support/groupScreens";
import { setUpFakeApi } from "../../support/setUpFakeApi";
import { createTestServices } from "../../support/startTestApp";
import { pressButton } from "../../support/userSteps";

const OPEN_GROUP = buildGroup();
const BADGE_GROUP = buildGroupDetail([buildMember("Lotus"), buildMember("Heron")]);
const JOINED_OPEN_GROUP = { ...BADGE_GROUP, ...OPEN_GROUP };
const JOIN_ROUTE = `POST /groups/${OPEN_GROUP.id}/join`;

const api = setUpFakeApi();

function setGroupList(fields = {}) {
  api.setResponse("GET /groups", buildGroupList({ joinable: [OPEN_GROUP], ...fields }));
}

function findJoinButton() {
  return screen.findByRole("button", { name: "Join Once a day" });
}

beforeEach(() => {
  setGroupList();
  api.setResponse(JOIN_ROUTE, JOINED_OPEN_GROUP);
  api.setResponse(`GET /groups/${OPEN_GROUP.id}`, JOINED_OPEN_GROUP);
});

describe("the list", () => {
  test("shows a group's kind, member count and together-days while signed out", async () => {
    await openGroupsTab();

    expect(await screen.findByText("Any practice counts")).toBeOnTheScreen();
    expect(screen.getByText("21 members · 3 days together")).toBeOnTheScreen();
  });

  test("shows the holder count of a badge whose group has not opened", async () => {
    await openGroupsTab();

    expect(await screen.findByText("3 of 5 badge holders have gathered")).toBeOnTheScreen();
  });

  test("shows today's progress of a joined group", async () => {
    setGroupList({ joined: [BADGE_GROUP] });

    await signIn(await openGroupsTab());

    expect(await screen.findByText("2 of 2 have finished today")).toBeOnTheScreen();
    expect(screen.getByText("192 of 216")).toBeOnTheScreen();
  });

  test("says how to earn a missing badge in place of Join", async () => {
    setGroupList({ joinable: [BADGE_GROUP] });

    await openGroupsTab();

    expect(await screen.findByText("Make 108 bows in one day.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Join 108 a day" })).toBeNull();
  });

  test("offers a badge group to a holder of its badge", async () => {
    setGroupList({ joinable: [{ ...BADGE_GROUP, sequenceNumber: 2 }] });

    await openGroupsTab({ sessions: [buildBowSession({ count: 108 })] });

    expect(await screen.findByRole("button", { name: "Join 108 a day (2)" })).toBeEnabled();
  });

  test("refetches on a pull", async () => {
    await openGroupsTab();
    await findJoinButton();
    setGroupList({ joinable: [{ ...OPEN_GROUP, memberCount: 0 }] });

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText("No members yet")).toBeOnTheScreen();
  });

  test("loads on a retry after a failure", async () => {
    api.setError("GET /groups", "service_unavailable");
    await openGroupsTab();
    await screen.findByText("Groups couldn’t be loaded");
    setGroupList();

    await pressButton("Try again");

    expect(await findJoinButton()).toBeEnabled();
  });

  test("disables Join for a suspended account and says why", async () => {
    await signIn(await openGroupsTab(), { isSuspended: true });

    expect(await findJoinButton()).toBeDisabled();
    expect(screen.getByText(/suspended this account/)).toBeOnTheScreen();
  });
});

describe("offline", () => {
  async function cacheListAndStopApp() {
    const app = await openGroupsTab();
    await findJoinButton();
    await screen.unmountAsync();
    app.stop();
    return createTestServices({ storage: app.services.storage });
  }

  test("shows the cached list with its label and Join disabled after a restart", async () => {
    const services = await cacheListAndStopApp();
    services.isOnline.setState(false);

    await openGroupsTab({ services });

    expect(await findJoinButton()).toBeDisabled();
    expect(screen.getByText("Offline. Last updated 9:00 AM.")).toBeOnTheScreen();
  });

  test("falls back to the cached list when the server refuses", async () => {
    const services = await cacheListAndStopApp();
    api.setError("GET /groups", "service_unavailable");

    await openGroupsTab({ services });

    expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
    expect(await findJoinButton()).toBeDisabled();
  });

  test("does not show an earlier day's progress as today's", async () => {
    setGroupList({ joined: [BADGE_GROUP] });
    const services = await cacheListAndStopApp();
    services.isOnline.setState(false);
    services.clock.setNow("2027-03-11T05:00:00+09:00");

    await openGroupsTab({ services });

    expect(await screen.findByText("Offline. Last updated Mar 10.")).toBeOnTheScreen();
    expect(screen.queryByText(/finished today/)).toBeNull();
  });

  test("loads the list once the phone is connected", async () => {
    const services = createTestServices();
    services.isOnline.setState(false);
    await openGroupsTab({ services });
    await screen.findByText("You’re offline");

    await act(async () => services.isOnline.setState(true));

    expect(await findJoinButton()).toBeEnabled();
  });
});

describe("joining", () => {
  async function pressJoinWhileSignedOut(accountFields = {}) {
    api.setResponse("POST /auth/nonce", { nonce: "nonce" });
    api.setResponse("POST /auth/session", {
      token: "token",
      account: { ...ACCOUNT, ...accountFields },
    });
    const requestCredential = async () => ({ provider: "google", idToken: "id-token" });
    await openGroupsTab({ services: createTestServices({ signIn: { requestCredential } }) });
    await pressButton("Join Once a day");
  }

  async function joinWhileSignedIn() {
    const app = await openGroupsTab();
    await signIn(app);
    await pressButton("Join Once a day");
    await pressButton("Join");
    return app;
  }

  test("leads through sign-in, nickname and rules into the tapped group", async () => {
    setGroupList({ hasAcceptedRules: false });
    api.setResponse("PATCH /account", ACCOUNT);
    await pressJoinWhileSignedOut({ nickname: null });

    await pressButton("Sign in with Google");
    await userEvent.paste(await screen.findByLabelText("Nickname"), "Still Water");
    await pressButton("Continue");
    await screen.findByText(/total can hint at each member’s count/);
    await pressButton("Agree and join");

    expect(await screen.findByText("Together today")).toBeOnTheScreen();
    expect(api.getRequestBodies(JOIN_ROUTE)).toEqual([
      { nickname: "Still Water", timeZone: "Asia/Seoul" },
    ]);
  });

  test("opens the group at once when the account that signs in is a member", async () => {
    await pressJoinWhileSignedOut();
    setGroupList({ joined: [JOINED_OPEN_GROUP], joinable: [] });

    await pressButton("Sign in with Google");

    expect(await screen.findByText("Together today")).toBeOnTheScreen();
    expect(api.getRequestBodies(JOIN_ROUTE)).toEqual([]);
  });

  test("does not resume at a later sign-in after the user went back", async () => {
    const app = await openGroupsTab();
    await pressButton("Join Once a day");
    await pressButton("Back");

    await signIn(app);

    await findJoinButton();
    expect(screen.queryByText("Join “Once a day”?")).toBeNull();
  });

  test("asks for the notification permission", async () => {
    const { services } = await joinWhileSignedIn();

    await screen.findByText("Together today");
    expect(services.notifications.permission.getState()).toBe("granted");
  });

  test("explains that the group has just filled", async () => {
    api.setError(JOIN_ROUTE, "group_full");

    await joinWhileSignedIn();

    expect(await screen.findByText(/^That group has just filled up/)).toBeOnTheScreen();
  });
});
