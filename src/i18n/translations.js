import en from './en.json';
import engine_en from './parts/engine.en.json';
import rates_en from './parts/rates.en.json';
import markets_en from './parts/markets.en.json';
import trading_en from './parts/trading.en.json';
import lists_en from './parts/lists.en.json';
import documents_en from './parts/documents.en.json';
import library_en from './parts/library.en.json';
import es from './es.json';
import engine_es from './parts/engine.es.json';
import rates_es from './parts/rates.es.json';
import markets_es from './parts/markets.es.json';
import trading_es from './parts/trading.es.json';
import lists_es from './parts/lists.es.json';
import documents_es from './parts/documents.es.json';
import library_es from './parts/library.es.json';
export const TRANSLATIONS = {
  en: {
    ...en,
    ...engine_en,
    ...rates_en,
    ...markets_en,
    ...trading_en,
    ...lists_en,
    ...documents_en,
    ...library_en,
  },
  es: {
    ...es,
    ...engine_es,
    ...rates_es,
    ...markets_es,
    ...trading_es,
    ...lists_es,
    ...documents_es,
    ...library_es,
  },
};
