const NON_ASCII_PATTERN = /[^ -~]/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Returns one form for texts that differ only in case, accents or Unicode normalization. */
export function foldText(text: string): string {
  // On Hermes, `normalize` is a call into the operating system, too slow for every history record.
  if (!NON_ASCII_PATTERN.test(text)) return text.toUpperCase();
  // The round trip also unifies letters with several forms in one case, such as ß, ẞ and SS.
  return text.normalize('NFKD').toLowerCase().toUpperCase().replace(ACCENT_PATTERN, '');
}
