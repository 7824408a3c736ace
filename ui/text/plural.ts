const countFormat = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Replaces `#` with `count`. Hermes has no `Intl.PluralRules`, so the English rule is written out. */
export function pluralize(count: number, forms: { one: string; other: string }): string {
  return (count === 1 ? forms.one : forms.other).replace('#', formatCount(count));
}
