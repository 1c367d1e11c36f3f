const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Escapes `text` for the content or a double-quoted attribute of HTML or XML. */
export function escapeMarkup(text) {
  return text.replace(/[&<>"]/g, character => ENTITIES[character]);
}
