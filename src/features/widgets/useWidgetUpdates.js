import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useTextContext } from '../../i18n';
import { useServices, useStores } from '../../stores/AppContext';
import { createWidgetPayload } from './createWidgetPayload';

const UPDATE_DELAY_MS = 1500;

/** Sends the current build to the widgets once typing pauses or the app hides. */
export function useWidgetUpdates() {
  const { widgets } = useServices();
  const { pricing } = useStores();
  const text = useTextContext();

  useEffect(() => {
    let timeout = null;

    function sendPendingUpdate() {
      if (timeout === null) {
        return;
      }
      clearTimeout(timeout);
      timeout = null;
      // A failed update leaves nothing for the user to do; the next edit retries.
      widgets
        .updateWidget(createWidgetPayload(pricing.getState(), text))
        .catch(console.warn);
    }

    function scheduleUpdate() {
      clearTimeout(timeout);
      timeout = setTimeout(sendPendingUpdate, UPDATE_DELAY_MS);
    }

    scheduleUpdate();
    const unsubscribe = pricing.subscribe(scheduleUpdate);
    const subscription = AppState.addEventListener('change', sendPendingUpdate);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      subscription.remove();
    };
  }, [widgets, pricing, text]);
}
