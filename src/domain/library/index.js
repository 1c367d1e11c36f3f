export { HistoryEntrySchema, SupplierSchema } from './schemas';
