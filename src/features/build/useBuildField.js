import { describeError } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';

// Each hook selects one primitive, so a keystroke renders only its own input.

export function useBuildValue(field) {
  return useAppStore('build', state => state.build[field]);
}

export function useMarket() {
  return useAppStore('build', state => state.market);
}

export function useEditBuild() {
  return useAppStore('build', state => state.editBuild);
}

export function useUpdateBuild() {
  return useAppStore('build', state => state.updateBuild);
}

export function describeFieldError(result, field, text) {
  const error = result?.errors?.find(other => other.field === field);
  return error && describeError(error, text);
}

export function useFieldError(field) {
  const text = useTextContext();
  return useAppStore('pricing', ({ result }) =>
    describeFieldError(result, field, text),
  );
}

/** Returns the `value`, `error` and `onChange` props of a plain build field. */
export function useBuildField(field) {
  const updateBuild = useUpdateBuild();
  return {
    value: useBuildValue(field),
    error: useFieldError(field),
    onChange: value => updateBuild({ [field]: value }),
  };
}
