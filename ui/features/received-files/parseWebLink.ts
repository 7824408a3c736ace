const WEB_LINK_PATTERN = /^https?:\/\/[^\s/]\S*$/i;
/** With these, a link could show one address and open another. */
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}]/u;

/** Returns the link if `content` is exactly one http or https link, and otherwise `null`. */
export function parseWebLink(content: string): string | null {
  const link = content.trim();
  return WEB_LINK_PATTERN.test(link) && !INVISIBLE_PATTERN.test(link) ? link : null;
}
