const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export function escapeHtml(text) {
  return text.replace(/[&<>"]/g, character => ENTITIES[character]);
}

/** Returns an element that holds `text`, or '' when there is no text. */
export function renderText(className, text, tagName = 'div') {
  return text
    ? `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>`
    : '';
}
