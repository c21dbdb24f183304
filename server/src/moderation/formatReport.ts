import type { ReportDetail } from "./queries";

/** Control characters, format characters such as bidirectional overrides, and line separators. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

/** Quotes `text` on one line, with every character that a terminal could act on escaped. */
function quoteUserText(text: string | null): string {
  if (text === null) {
    return "(none)";
  }
  return JSON.stringify(text).replace(
    UNSAFE_CHARACTER_PATTERN,
    (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`,
  );
}

export function formatReport(report: ReportDetail): string {
  const subject = report.noteId ? "note" : "nickname";
  const lines = [
    `Report ${report.id}: ${subject}, ${report.reason}, ${report.createdAt.toISOString()}`,
    `  Account   ${report.targetUid} (upheld reports: ${report.upheldCount})`,
    `  Nickname  ${quoteUserText(report.reportedNickname)}`,
  ];
  if (report.currentNickname !== report.reportedNickname) {
    lines.push(`  Renamed   ${quoteUserText(report.currentNickname)}`);
  }
  if (report.noteId) {
    lines.push(`  Note      ${quoteUserText(report.noteText)}`);
  }
  return lines.join("\n");
}
