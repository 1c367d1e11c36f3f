import { createCsv } from '../csv';
import {
  createComparisonTable,
  describeComparisonFile,
  describeComparisonTitle,
} from './describeComparison';

export function createComparisonCsv(comparison, text) {
  const { title, subtitle } = describeComparisonTitle(comparison, text);
  const table = createComparisonTable(comparison, text);
  return {
    ...describeComparisonFile(comparison, 'csv', text),
    bytes: createCsv({ ...table, notes: [[title], [subtitle]] }, text.format),
  };
}
