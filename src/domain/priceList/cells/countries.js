import { createWordIndex, splitWords } from '../text';

// Producing countries in the five supported languages, and regions that lists
// use in their place. An underscore joins the words of one name.
const COUNTRY_BY_NAME = createWordIndex({
  AR: 'argentina argentine argentinien mendoza',
  AT: 'austria autriche osterreich',
  AU: 'australia australie australien barossa',
  BB: 'barbados',
  BE: 'belgium belgica belgique belgio belgien',
  BG: 'bulgaria',
  BR: 'brazil brasil bresil brasile brasilien',
  CA: 'canada kanada',
  CH: 'switzerland suiza suisse svizzera schweiz',
  CL: 'chile chili cile',
  CN: 'china chine',
  CU: 'cuba kuba',
  DE: 'germany alemania allemagne germania deutschland mosel pfalz rheingau',
  DO: 'dominican_republic republica_dominicana',
  ES: 'spain espana espagne spagna spanien ribera_del priorat',
  FI: 'finland',
  FR: 'france francia frankreich bordeaux burgundy bourgogne champagne alsace loire rhone beaujolais provence languedoc jura',
  GB: 'uk united_kingdom great_britain england scotland wales northern_ireland reino_unido escocia ecosse scozia schottland',
  GR: 'greece grecia grece griechenland',
  GT: 'guatemala',
  HR: 'croatia croacia croatie croazia kroatien',
  HU: 'hungary hungria hongrie ungheria ungarn',
  IE: 'ireland irlanda irlande irland',
  IL: 'israel',
  IN: 'india',
  IT: 'italy italia italie italien tuscany toscana piedmont piemonte veneto sicily sicilia lombardia alto_adige trentino friuli puglia campania calabria abruzzo umbria marche sardegna',
  JM: 'jamaica',
  JP: 'japan japon giappone',
  LB: 'lebanon libano liban libanon',
  MD: 'moldova',
  MX: 'mexico mexique messico mexiko',
  NL: 'netherlands holland paises_bajos pays_bas niederlande',
  NZ: 'new_zealand nueva_zelanda nouvelle_zelande nuova_zelanda neuseeland marlborough',
  PE: 'peru perou',
  PL: 'poland polonia pologne polen',
  PT: 'portugal portogallo douro',
  RO: 'romania rumania roumanie rumanien',
  SE: 'sweden suecia suede svezia schweden',
  SI: 'slovenia eslovenia slovenie slowenien',
  US: 'usa united_states estados_unidos eeuu etats_unis stati_uniti california oregon napa',
  UY: 'uruguay',
  VE: 'venezuela',
  ZA: 'south_africa sudafrica afrique_du sudafrika',
});
// CA is left out: American lists mean California by it.
const COUNTRY_CODES = new Set(
  [...COUNTRY_BY_NAME.values()].filter(code => code !== 'CA'),
);

/** Returns the ISO code of the country that the folded `text` names, or null. */
export function findCountry(text) {
  if (COUNTRY_CODES.has(text.toUpperCase())) {
    return text.toUpperCase();
  }
  const words = splitWords(text.replace('new south wales', 'australia'));
  const countries = words.map(
    (word, index) =>
      COUNTRY_BY_NAME.get(`${word}_${words[index + 1]}`) ??
      COUNTRY_BY_NAME.get(word),
  );
  return countries.find(Boolean) ?? null;
}
