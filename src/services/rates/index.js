import { endpoints } from '../../config/endpoints';

export function createRatesServices() {
  return { endpoints };
}
