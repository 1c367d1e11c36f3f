import { useState } from 'react';

/**
 * Holds the text of an input whose owner stores a parsed value.
 *
 * `valueKey` is a primitive that identifies the owner's value. The typed text
 * stays while the key is the one passed to `setText(text, typedKey)`; any other
 * change of key replaces it with `getText()`.
 */
export function useDraftText(valueKey, getText) {
  const [draft, setDraft] = useState(() => ({
    text: getText(),
    typedKey: valueKey,
    receivedKey: valueKey,
  }));

  if (valueKey !== draft.receivedKey) {
    setDraft({
      text: valueKey === draft.typedKey ? draft.text : getText(),
      typedKey: valueKey,
      receivedKey: valueKey,
    });
  }

  const setText = (text, typedKey) =>
    setDraft(current => ({ ...current, text, typedKey }));
  return [draft.text, setText];
}
