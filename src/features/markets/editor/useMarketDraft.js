import { useMemo, useState } from 'react';
import { showToast } from '../../../components';
import { describeError } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { useAppStore } from '../../../stores/AppContext';
import { validateMarketForm } from '../controlAmounts';
import { rebaseEdit } from './rebaseEdit';

function trimNames(market) {
  const trimName = item => ({ ...item, name: item.name.trim() });
  return {
    ...trimName(market),
    steps: market.steps.map(trimName),
    gpTiers: market.gpTiers.map(trimName),
  };
}

/**
 * The editor's unsaved copy of `initialMarket`. It follows the saved market in
 * every field that the user has not edited, and outlives its removal.
 */
export function useMarketDraft(initialMarket) {
  const text = useTextContext();
  const rateSet = useAppStore('rates', state => state.rateSet);
  const date = useAppStore('calendar', state => state.today);
  const saveMarket = useAppStore('markets', state => state.saveMarket);
  const savedMarket = useAppStore('markets', state =>
    state.markets.find(({ id }) => id === initialMarket.id),
  );
  const [edit, setEdit] = useState({
    base: initialMarket,
    draft: initialMarket,
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { base, draft, hasChanges, hasConflict } = useMemo(
    () => rebaseEdit(edit, savedMarket ?? edit.base),
    [edit, savedMarket],
  );
  const errors = useMemo(
    () => validateMarketForm(draft, { rateSet, date }),
    [draft, rateSet, date],
  );

  function getError(field) {
    const error = errors.find(other => other.field === field);
    const isShown = error && (hasSubmitted || error.code !== 'required');
    return isShown ? describeError(error, text) : undefined;
  }

  /** Returns false, with every error shown, if the draft is not valid. */
  function saveDraft() {
    setHasSubmitted(errors.length > 0);
    if (errors.length > 0) {
      showToast({ message: text.t('markets.fixErrors'), isError: true });
      return false;
    }
    if (hasChanges || !savedMarket) {
      const market = trimNames(draft);
      saveMarket(market);
      setEdit({ base: market, draft: market });
    }
    return true;
  }

  return {
    market: draft,
    savedMarket,
    errors,
    hasChanges,
    hasConflict,
    getError,
    setMarket: market => setEdit({ base, draft: market }),
    updateMarket: fields => setEdit({ base, draft: { ...draft, ...fields } }),
    discardChanges: () => setEdit({ base, draft: base }),
    saveDraft,
  };
}
