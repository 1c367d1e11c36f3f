import { createStore } from 'zustand';
import { getLocalDate } from '../domain/dates';

/** The date that selects the rates, so that every screen prices on one date. */
export function createCalendarStore({ services: { clock } }) {
  const getToday = () => getLocalDate(clock.getNow());
  return createStore((set, get) => ({
    today: getToday(),
    refreshToday() {
      if (getToday() !== get().today) {
        set({ today: getToday() });
      }
    },
  }));
}
