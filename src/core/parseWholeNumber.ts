const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

/**
 * Parses a typed count. Accepts surrounding spaces, full-width digits and thousands grouped with a
 * comma or a space. Returns `null` for anything else, such as `1.5` or `-3`.
 */
export function parseWholeNumber(text: string): number | null {
  const normalizedText = text.normalize("NFKC").trim();
  return WHOLE_NUMBER_PATTERN.test(normalizedText)
    ? Number(normalizedText.replace(/\D/g, ""))
    : null;
}
