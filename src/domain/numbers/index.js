export { createFormatter } from './createFormatter';
export { Decimal, isDecimalText, roundToCents } from './decimal';
export { parseTypedNumber } from './parseTypedNumber';
