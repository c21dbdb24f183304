import type { SignInProvider } from "@hapjang/contracts/api/account";
import { escape } from "es-toolkit";

import { type Language, MESSAGES, type Outcome } from "./messages";

export const DELETION_PATH = "/account/deletion";

const STYLES = `
  :root { color-scheme: light dark; --page: #faf7f2; --card: #fff; --text: #1f1d2b; --muted: #5f5c6e;
    --outline: #e6e1d8; --primary: #45458c; --danger: #b3261e; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #12121c; --card: #1c1c2a; --text: #ece9f2; --muted: #a9a6b8;
      --outline: #2f2f42; --primary: #c2c1ff; --danger: #f2b8b5; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); word-break: keep-all;
    font: 1.0625rem/1.5 system-ui, sans-serif; }
  header { padding: 40px 16px 72px; color: #fff; text-align: center; font: 1.75rem Georgia, serif;
    background: linear-gradient(#1d1c45, #3d3a7e 50%, #8e6690 80%, #eba887); }
  main { max-width: 30rem; margin: 0 auto; padding: 24px; }
  h1 { margin: 0; font-size: 1.5rem; }
  p, dd { color: var(--muted); }
  dl { margin: 24px 0; padding: 16px 16px 4px; border: 1px solid var(--outline);
    border-radius: 16px; background: var(--card); }
  dt { font-weight: 600; }
  dd { margin: 0 0 12px; }
  a, button { display: block; width: 100%; margin-top: 12px; padding: 12px 24px; border: 0;
    border-radius: 32px; background: var(--primary); color: var(--page); font: inherit;
    font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
  button { background: var(--danger); }
  a.secondary { background: none; color: var(--primary); }`;

function renderPage(language: Language, title: string, contentHtml: string): string {
  const { appName } = MESSAGES[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${appName}</title>
<style>${STYLES}</style>
<header>${appName}</header>
<main><h1>${title}</h1>${contentHtml}</main>
</html>`;
}

function renderDataSummary(language: Language): string {
  const { deletedHeading, deletedData, keptHeading, keptData } = MESSAGES[language];
  return `<dl><dt>${deletedHeading}</dt><dd>${deletedData}</dd>
    <dt>${keptHeading}</dt><dd>${keptData}</dd></dl>`;
}

export function renderStartPage(language: Language, providers: SignInProvider[]): string {
  const { title, introduction, signIn, inApp } = MESSAGES[language];
  const links = providers.map((name) => `<a href="${DELETION_PATH}/${name}">${signIn[name]}</a>`);
  return renderPage(
    language,
    title,
    `<p>${introduction}</p>${renderDataSummary(language)}${links.join("")}<p>${inApp}</p>`,
  );
}

export function renderConfirmationPage(
  language: Language,
  provider: SignInProvider,
  idToken: string,
): string {
  const { confirmTitle, confirmWarning, confirm, cancel } = MESSAGES[language];
  return renderPage(
    language,
    confirmTitle,
    `<p>${confirmWarning}</p>${renderDataSummary(language)}
    <form method="post" action="${DELETION_PATH}/${provider}/confirm">
      <input type="hidden" name="id_token" value="${escape(idToken)}">
      <button>${confirm}</button>
    </form>
    <a class="secondary" href="${DELETION_PATH}">${cancel}</a>`,
  );
}

export function renderOutcomePage(language: Language, outcome: Outcome): string {
  const { outcomes, restart } = MESSAGES[language];
  const link = outcome === "deleted" ? "" : `<a href="${DELETION_PATH}">${restart}</a>`;
  return renderPage(language, outcomes[outcome].title, `<p>${outcomes[outcome].body}</p>${link}`);
}
