const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower-cases `text` and removes its accents. */
export function normalizeText(text) {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Returns true if `text` has every word of `query`, in any case or accents. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

/** Joins the non-empty `details` into one caption. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
