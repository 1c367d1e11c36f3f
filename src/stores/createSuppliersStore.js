import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand';
import { SupplierSchema } from '../domain/library';

export function createSupplier(fields) {
  return {
    id: nanoid(),
    name: '',
    basis: 'FOB',
    currency: 'EUR',
    freightToPort: null,
    discounts: [],
    tariffOrigin: null,
    ...fields,
  };
}

function sortByName(suppliers) {
  return [...suppliers].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

export function createSuppliersStore({ records }) {
  const collection = records.openCollection({
    name: 'suppliers',
    schema: SupplierSchema,
  });
  const readSuppliers = () => sortByName(collection.listRecords());

  const store = createStore((set, get) => {
    const listOthers = supplierId =>
      get().suppliers.filter(({ id }) => id !== supplierId);
    return {
      suppliers: readSuppliers(),

      /** Adds a supplier, saves an edited one, or restores a deleted one. */
      saveSupplier(supplier) {
        collection.saveRecord(supplier);
        set({ suppliers: sortByName([...listOthers(supplier.id), supplier]) });
      },

      deleteSupplier(supplierId) {
        collection.deleteRecord(supplierId);
        set({ suppliers: listOthers(supplierId) });
      },
    };
  });

  collection.subscribeToChanges(() =>
    store.setState({ suppliers: readSuppliers() }),
  );
  return store;
}
