import { TEST_LOGINS } from "../server/testLogins";

const STYLES = `
  dialog { box-sizing: border-box; width: 340px; padding: 24px; border: 0; border-radius: 24px;
    color: #1f1d2b; font: 14px/1.4 Pretendard-Regular, sans-serif; }
  dialog::backdrop { background: rgb(0 0 0 / 50%); }
  dialog h2 { margin: 0; }
  dialog button, dialog input { box-sizing: border-box; width: 100%; min-height: 48px;
    margin-bottom: 8px; padding: 10px 16px; border: 1px solid #cfc9be; border-radius: 12px;
    background: #faf7f2; color: inherit; font: inherit; text-align: left; }
  dialog button:hover { background: #e4e2f7; cursor: pointer; }
  dialog form:last-child button { margin: 0; border: 0; background: none; text-align: center; }`;

/** Shows the test logins where a phone would open the provider's page. */
export function chooseTestLogin(): Promise<string | null> {
  const buttons = TEST_LOGINS.map(
    ({ subject, label, description }) =>
      `<button name="subject" value="${subject}"><b>${label}</b><br>${description}</button>`,
  );
  const dialog = document.createElement("dialog");
  dialog.ariaLabel = "Test logins";
  dialog.innerHTML = `<style>${STYLES}</style><h2>Test logins</h2>
    <p>A phone opens Apple’s or Google’s page here.</p>
    <form method="dialog">${buttons.join("")}</form>
    <form method="dialog">
      <label>Or type any other login and press Enter <input name="subject" required></label>
    </form>
    <form method="dialog"><button>Cancel</button></form>`;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener("submit", ({ target, submitter }) => {
      const subject = new FormData(target as HTMLFormElement, submitter).get("subject");
      // OpenID Connect allows only ASCII in a subject.
      resolve(subject ? encodeURIComponent(String(subject)) : null);
    });
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(null);
    });
  });
}
