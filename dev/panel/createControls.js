import { createStore } from 'zustand/vanilla';

const normalizeOption = option =>
  typeof option === 'string' ? { value: option, label: option } : option;

function findEntry(entries, id) {
  const entry = entries.find(candidate => candidate.id === id);
  if (!entry) {
    throw new Error(`No control or action is registered with id "${id}".`);
  }
  return entry;
}

/** Creates the registry of stand-in outcomes and actions that DevPanel shows. */
export function createControls() {
  const store = createStore(() => ({ controls: [], actions: [], values: {} }));

  /** Registers a choice between outcomes. The first option is the default. */
  function addControl({ id, label, options, onChange }) {
    const normalizedOptions = options.map(normalizeOption);
    store.setState(({ controls, values }) => ({
      controls: [
        ...controls,
        { id, label, options: normalizedOptions, onChange },
      ],
      values: { ...values, [id]: normalizedOptions[0].value },
    }));
    return { getValue: () => store.getState().values[id] };
  }

  function setValue(id, value) {
    const control = findEntry(store.getState().controls, id);
    if (!control.options.some(option => option.value === value)) {
      throw new Error(`Control "${id}" has no option "${value}".`);
    }
    store.setState(({ values }) => ({ values: { ...values, [id]: value } }));
    control.onChange?.(value);
  }

  function addAction(action) {
    store.setState(({ actions }) => ({ actions: [...actions, action] }));
  }

  function runAction(id) {
    return findEntry(store.getState().actions, id).run();
  }

  return { store, addControl, setValue, addAction, runAction };
}
