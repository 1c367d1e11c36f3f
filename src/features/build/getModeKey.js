/** Returns the i18n key suffix of `mode`: only the US says "stateside". */
export function getModeKey(mode, market) {
  return mode === 'stateside' && market.country !== 'US' ? 'inCountry' : mode;
}
