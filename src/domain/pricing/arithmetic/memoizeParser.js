/** Caches the values of the few literal constants that operations use. */
export function memoizeParser(parse) {
  const values = {};
  return text => (values[text] ??= parse(text));
}
