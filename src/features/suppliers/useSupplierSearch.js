import { useState } from 'react';
import { matchesSearch } from '../../domain/text';
import { useAppStore } from '../../stores/AppContext';

const MIN_SEARCHABLE_COUNT = 12;

/** Returns the suppliers that match `query`, and whether to offer a search. */
export function useSupplierSearch() {
  const [query, setQuery] = useState('');
  const suppliers = useAppStore('suppliers', state => state.suppliers);
  return {
    query,
    setQuery,
    hasSuppliers: suppliers.length > 0,
    isSearchable: suppliers.length >= MIN_SEARCHABLE_COUNT || query !== '',
    matches: suppliers.filter(({ name }) => matchesSearch(name, query)),
  };
}
