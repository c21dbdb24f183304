import { buildBowSession } from "../../../dev/samples/buildSessions";
import { badgesAtom } from "../../../src/atoms/badgeAtoms";
import { startGroupPhone } from "../../support/groupPhone";
import { createBadgeHolders } from "../../support/groupServer";
import { setUpServerPerFile } from "../../support/testServer";
import { waitUntil } from "../../support/waitUntil";

const server = setUpServerPerFile();
let session;
let phone;
let subject;

beforeAll(async () => {
  await createBadgeHolders(server, "first-108", 5);
});

beforeEach(async () => {
  session = buildBowSession({ count: 108 });
  phone = await startGroupPhone(server, { sessions: [session] });
  subject = await phone.signIn();
  await waitUntil(async () => (await getHeldBadgeKeys()).length > 0);
});

async function getHeldBadgeKeys() {
  return (await phone.listCache.fetchGroupList()).heldBadgeKeys.sort();
}

function getFirst108Badge({ store }) {
  return store.get(badgesAtom).find(({ key }) => key === "first-108");
}

async function shareBadgeAndEditSession() {
  await phone.joinSeries("first-108");
  await waitUntil(() => getFirst108Badge(phone).isShared);
  await phone.sessionRepository.updateBowCount(session.id, 50);
  await phone.backup.syncBackup();
}

test("sends the earned badge keys at sign-in", async () => {
  expect(await getHeldBadgeKeys()).toEqual([
    "daily-21",
    "daily-54",
    "first-108",
    "first-bow",
    "target-reached",
  ]);
});

test("withdraws the badges that an edit revokes", async () => {
  await phone.sessionRepository.updateBowCount(session.id, 50);
  await waitUntil(async () => !(await getHeldBadgeKeys()).includes("first-108"));

  expect(await getHeldBadgeKeys()).toEqual(["daily-21", "first-bow"]);
});

test("keeps a shared badge after an edit", async () => {
  await shareBadgeAndEditSession();

  expect(getFirst108Badge(phone).earnedAt).toBe(session.startedAt);
});

test("returns a shared badge with its date on a new phone", async () => {
  await shareBadgeAndEditSession();
  const newPhone = await startGroupPhone(server);

  await newPhone.signIn(subject);
  await waitUntil(() => getFirst108Badge(newPhone).isShared);

  expect(getFirst108Badge(newPhone).earnedAt).toBe(session.startedAt);
});
