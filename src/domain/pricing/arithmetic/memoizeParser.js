/** Caches the values of the few literal constants that operations use. */
export function memoizeParser(parse) {
  const values = new Map();
  return text => {
    if (!values.has(text)) {
      values.set(text, parse(text));
    }
    return values.get(text);
  };
}
