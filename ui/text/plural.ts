/** Groups the digits itself, since `Intl` differs between the platforms' Hermes builds. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Replaces `#` with `count`. Hermes has no `Intl.PluralRules`, so the English rule is written out. */
export function formatPlural(count: number, forms: { one: string; other: string }): string {
  return (count === 1 ? forms.one : forms.other).replace('#', formatCount(count));
}
