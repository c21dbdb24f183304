import type { LocalDate } from "@hapjang/contracts/primitives";

import { SecondaryText } from "../../../components/SecondaryText";
import { SerifText } from "../../../components/SerifText";
import { useVerse } from "../hooks/useVerse";

/** The bundled verse of `date` over its citation. */
export function VerseQuote({ date }: { date: LocalDate }) {
  const { text, citation } = useVerse(date);
  return (
    <>
      <SerifText>{text}</SerifText>
      <SecondaryText>{citation}</SecondaryText>
    </>
  );
}
