import { describeErrorWithField } from '../../domain/pricing';

/** Returns the one-line reason why `result` has no price. */
export function describeNoPrice(result, text) {
  if (result.needsPro) {
    return text.t('build.controlStateLocked');
  }
  const [error] = result.errors;
  return error.field === 'price' && error.code === 'required'
    ? text.t('build.enterCost')
    : describeErrorWithField(error, text);
}
