import { joinAsNewMember, openGroupsTab } from "../../scripts/screenshots/steps/groups";
import { pressButton } from "../../scripts/screenshots/steps/navigation";
import { setUpPreview } from "../support/setUpPreview";

const preview = setUpPreview();

async function openMemberDevice(nickname: string) {
  const device = await preview.openDevice({ sample: "week" });
  await joinAsNewMember(device, "Once a day", nickname);
  return device;
}

function getNoteBox({ phone }) {
  return phone.getByRole("textbox", { name: "Your note" });
}

async function postNote(device, text: string) {
  await getNoteBox(device).fill(text);
  await pressButton(device, "Post note");
  await device.phone.getByPlaceholder("You can write again after midnight").waitFor();
}

/** Moves the phone's clock while the app is in the background. */
function reopenAppAt({ page }, dateTime: string) {
  return page.evaluate((now) => {
    const { clock, isForeground } = window.hapjang.services;
    isForeground.setState(false);
    clock.setNow(now);
    isForeground.setState(true);
  }, dateTime);
}

test("lists groups while signed out", async () => {
  const device = await preview.openDevice({ sample: "week" });

  await openGroupsTab(device);

  const joinButton = device.phone.getByRole("button", { name: "Join Silent hall" });
  expect(await joinButton.isEnabled()).toBe(true);
});

test("opens sign-in when Join is pressed while signed out", async () => {
  const device = await preview.openDevice({ sample: "week" });
  await openGroupsTab(device);

  await pressButton(device, "Join Once a day");

  const signInButton = device.phone.getByRole("button", { name: "Sign in with Google" });
  expect(await signInButton.isEnabled()).toBe(true);
});

test("disables the note box after one note, until midnight", async () => {
  const device = await openMemberDevice("Still Water");

  await postNote(device, "One note is enough.");
  await reopenAppAt(device, "2027-03-10T23:58:00+09:00");
  const isEditableBeforeMidnight = await getNoteBox(device).isEditable();
  await reopenAppAt(device, "2027-03-11T00:00:00+09:00");
  await device.phone.getByPlaceholder("Leave your one note for today").waitFor();

  expect(isEditableBeforeMidnight).toBe(false);
  expect(await getNoteBox(device).isEditable()).toBe(true);
});

test("hides a blocked member's note before the server answers", async () => {
  const author = await openMemberDevice("Loud Crow");
  await postNote(author, "Caw, caw.");
  const reader = await openMemberDevice("Quiet Deer");
  const note = reader.phone.getByText("Caw, caw.");
  await pressButton(reader, "Options for the note by Loud Crow");
  await reader.page.route("**/blocks", async (route) => {
    await note.waitFor({ state: "detached" });
    await route.continue();
  });

  await reader.phone.getByRole("button", { name: /^Block/ }).click();

  await reader.phone.getByText("Loud Crow is blocked.").waitFor();
  expect(await note.count()).toBe(0);
});

test("shows a note live to another member", async () => {
  const reader = await openMemberDevice("Early Owl");
  const author = await openMemberDevice("Late Lark");
  await reader.phone.getByText("Late Lark", { exact: true }).waitFor();

  await postNote(author, "Good morning, everyone.");

  expect(await reader.phone.getByText(/^Good morning/).innerText()).toBe("Good morning, everyone.");
});

test("alerts another member about a note", async () => {
  const reader = await openMemberDevice("Grey Crane");
  const author = await openMemberDevice("Red Fox");

  await postNote(author, "Good night.");

  const alert = reader.tools.getByRole("button", { name: "Red Fox:" });
  expect(await alert.innerText()).toBe("Once a day\nRed Fox: Good night.");
});

test("counts a member as finished when the dev control makes one bow", async () => {
  const { phone, tools } = await openMemberDevice("Tea Bowl");
  const heading = phone.getByRole("heading", { name: /^Members/ });
  await phone.getByText(/^My share [1-9]/).waitFor();
  const previousHeading = await heading.textContent();

  await tools.getByRole("button", { name: "A member bows" }).click();

  await phone.getByText(previousHeading).waitFor({ state: "detached" });
  const expectedHeading = previousHeading.replace(/\d+/, (metCount) => Number(metCount) + 1);
  expect(await heading.textContent()).toBe(expectedHeading);
});
