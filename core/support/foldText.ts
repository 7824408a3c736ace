const NON_ASCII_PATTERN = /[^ -~]/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** Apple's keyboards and default device names use the typographic apostrophe. */
const APOSTROPHE_PATTERN = /[\u02bc\u2018\u2019]/g;

/** Returns one form for texts that differ only in case, accents, apostrophes or normalization. */
export function foldText(text: string): string {
  const plainText = text.replace(APOSTROPHE_PATTERN, "'");
  // On Hermes, `normalize` is a call into the operating system, too slow for every history record.
  if (!NON_ASCII_PATTERN.test(plainText)) return plainText.toUpperCase();
  // The round trip also unifies letters with several forms in one case, such as ß, ẞ and SS.
  return plainText.normalize('NFKD').toLowerCase().toUpperCase().replace(ACCENT_PATTERN, '');
}
