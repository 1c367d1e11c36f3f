import { hideToast, showToast } from '../../components';

/** Offers an undo that restores the whole build, so the next edit withdraws it. */
export function showBuildUndoToast(buildStore, toast) {
  showToast(toast);
  const unsubscribe = buildStore.subscribe((state, previous) => {
    if (state.build !== previous.build) {
      unsubscribe();
      hideToast();
    }
  });
}
