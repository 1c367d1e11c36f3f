/**
 * Tells which edits of the build start another quote, so that the next product
 * never overwrites the last one, whether its name or its price is typed first.
 */
export function createQuoteTracker() {
  // 'entering'; 'priced' once the price is edited; 'named' once a name follows
  // that price; 'repriced' when a price follows that name, as for the next product.
  let phase = 'entering';
  let isTypingName = false;

  function reset() {
    phase = 'entering';
    isTypingName = false;
  }

  function trackPriceEdit() {
    const startsQuote = phase === 'named';
    phase = startsQuote || phase === 'repriced' ? 'repriced' : 'priced';
    return startsQuote;
  }

  function trackNameEdit(previous) {
    const startsQuote =
      previous.productName !== '' && !isTypingName && phase !== 'repriced';
    if (startsQuote) {
      phase = 'entering';
    } else if (phase !== 'entering') {
      phase = 'named';
    }
    return startsQuote;
  }

  function startsNewQuote(previous, build) {
    if (build.id !== previous.id || build.marketId !== previous.marketId) {
      reset();
      return true;
    }
    const isRenamed = build.productName !== previous.productName;
    const startsQuote = [
      build.price !== previous.price && trackPriceEdit(),
      isRenamed && trackNameEdit(previous),
      build.category !== previous.category &&
        previous.productName !== '' &&
        phase !== 'repriced',
    ].includes(true);
    isTypingName = isRenamed;
    return startsQuote;
  }

  return {
    reset,
    /** Call it once for each edit, in order. */
    startsNewQuote,
    /** True while the build may still carry the previous product's name. */
    hasProvisionalName: () => phase === 'repriced',
  };
}
