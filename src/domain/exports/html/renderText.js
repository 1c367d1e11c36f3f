import { escapeMarkup } from '../escapeMarkup';

/** Returns an element that holds `text`, or '' when there is no text. */
export function renderText(className, text, tagName = 'div') {
  return text
    ? `<${tagName} class="${className}">${escapeMarkup(text)}</${tagName}>`
    : '';
}
