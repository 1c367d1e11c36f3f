import { createWordPattern, foldText } from '../text';

const BOTTLE =
  'bottles?|btl?s?|bots?|botellas?|bouteilles?|blles?|btles?|bottigli[ae]|bott|flaschen?|fl';
const CASE =
  'cases?|cs|ctn|cartons?|cajas?|caisses?|cartone|cassa|karton|kiste|dozen|doz|box';

// Header words in English, Spanish, French, Italian and German, by meaning.
const WORDS_BY_TAG = {
  name: 'descriptions?|desc|descripcion|descrizione|designation|libelle|bezeichnung|artikelbezeichnung|beschreibung|denominazione|name|nombre|nom|nome|\\w+name|title',
  product:
    'products?|items?|wines?|cuvee|productos?|articulos?|vinos?|produits?|articles?|vins?|prodott[oi]|articol[oi]|vini|etichetta|produkt|artikel|weine?',
  producer:
    'producers?|winery|brand|estate|grower|distillery|productor|bodega|marca|producteur|domaine|chateaux?|marque|produttore|cantina|azienda|erzeuger|weingut|winzer|hersteller',
  vintage:
    'vintage|vint|vtg|year|yr|anada|cosecha|ano|millesime|mill|annee|annata|anno|jahrgang|jahr|jg',
  type: 'type|category|class|style|colou?r|tipo|categoria|categorie|couleur|tipologia|kategorie|typ|sorte|warengruppe',
  country:
    'country|origin|pais|origen|pays|origine|paese|nazione|provenienza|land|herkunft',
  detail:
    'region|regione|app?ell?ation|vendor|supplier|proveedor|fournisseur|fornitore|lieferant|grapes?|variet\\w+|notes?|notas?|comments?|remarks?|tasting|url|image|status|date|fecha',
  code: 'code|cod|codigo|codice|sku|upc|ean|scc|gtin|barcode|lwin\\d*|id|ref|reference|referencia|no|nr|num|number|\\w+nummer|artcode|artnr',
  stock:
    'stock|qty|quantity|available|avail|inventory|on hand|order|ordered|cantidad|existencias|quantite|qte|dispo|disponibles?|quantita|q ta|qta|giacenza|menge|bestand',
  total:
    'total|totale|subtotal|extended|ext|importe|montant|gesamt\\w*|summe|magazzino|value',
  // Figures that stand beside a price and resemble one.
  adjustment:
    'margin|margen|marge|margine|markup|gp|profit|discount|descuentos?|dto|bonif|remise|sconto|rabatt|savings?|deposit|pfand|freight|pts|points|score|rating|weight|peso|poids|age',
  tax: 'vat|tax|duty|excise|gst|wet|iva|i v a|tva|mwst',
  price:
    'prices?|pricing|precios?|prix|prezz[oi]|\\w*preise?|tarif[af]?|listino|pu|rate|amount|offer|eur|euros?|usd|gbp|chf|aud|nzd|hkd',
  cost: 'costs?|fob|exw|ex cellars?|ex works|wholesale|trade|frontline|luc|in bond|ib|costo|coste|compra|cout|achat|depart|acquisto|einkauf\\w*|ek',
  net: 'net|nett[o]?|neto|ht|h t|n g|(?:ex|excl?|sin|ohne|senza|zzgl) (?:vat|gst|iva|mwst)',
  retail:
    'retail|rrp|srp|msrp|shelf|consumer|customer|selling|pvp|p v p|publico?|venta|vendita|verkauf\\w*|vk|uvp',
  gross: 'ttc|final|brutto|gross|(?:inc|incl|inkl|con) (?:vat|gst|iva|mwst)',
  previous: 'old|previous|prev|was|anterior|ancien',
  perLitre:
    'per (?:lit(?:re|er)|l|oz|ounce|glass|9l)|(?:price|precio|prix|preis) (?:l|lit(?:re|er|ro)|oz)|glass|copa|literpreis',
  pack: `packs?|pk|packing|packaging|uom|bpc|upc case|pcb|colisage|conditionnement|condit?|cond|cdt|caissage|embalaje|presentacion|conf|confezione|imballo|gebinde|vpe|ve|verpackung|sell unit|(?:${CASE}) (?:size|qty|quantity|count|of)|(?:${BOTTLE}|units?|uds?|unidades|u|pz|pezzi|qty) (?:(?:per|por|par|pro|x|in|a) )?(?:${CASE})|units|unidades|uds`,
  inner: 'inner|sleeve|pallet|palet|layer',
  size: 'size|sizes|volume|vol|format[o]?|capacity|ml|cl|lit(?:re|er|ro|ri)s?|ltr|oz|tamano|capacidad|volumen|contenido|contenance|centilisation|taille|capacita|inhalt|gro(?:ß|ss)e|fullmenge',
  abv: 'abv|alc|alcohol|alcool|alcol|alkohol\\w*|strength|proof|vol|grad[oi]s?|graduacion|gradazione|degres?',
  proof: 'proof',
  perBottle: `${BOTTLE}|unit|unitario|unitaire|unidad|each|ea|pu|luc|stuck\\w*|einzel\\w*|flaschenpreis`,
  perCase: `${CASE}|kartonpreis|kistenpreis`,
  // European lists quote per bottle unless they say otherwise.
  european:
    'precios?|prix|prezz[oi]|\\w*preise?|tarifa?|listino|costo|coste|achat|acquisto|ek',
};
const PATTERNS = Object.entries(WORDS_BY_TAG).map(([tag, words]) => [
  tag,
  createWordPattern(words),
]);
const MAX_LABEL_LENGTH = 70;

/** Returns a header cell as folded words: 'Price/Bt (HK$)' becomes 'price bt hk'. */
export function normalizeLabel(cell) {
  return foldText(String(cell).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z0-9ß]+/g, ' ')
    .trim();
}

/** Returns the Set of WORDS_BY_TAG keys that a header cell mentions. */
export function findLabelTags(cell) {
  const label = normalizeLabel(cell);
  const tags = new Set();
  if (label.length <= MAX_LABEL_LENGTH) {
    PATTERNS.forEach(([tag, pattern]) => pattern.test(label) && tags.add(tag));
  }
  return tags;
}

export const hasAnyTag = (tags, names) => names.some(name => tags.has(name));

export const isPriceLabel = tags =>
  hasAnyTag(tags, ['price', 'cost', 'net', 'retail', 'gross']);

/** Returns 'case' or 'bottle' when a price label says which, else null. */
export function findPriceUnit(tags) {
  if (tags.has('perCase') === tags.has('perBottle')) {
    return null;
  }
  return tags.has('perCase') ? 'case' : 'bottle';
}
