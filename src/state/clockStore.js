import { createStore } from 'zustand/vanilla';

import { getLocalDay } from '../domain/dates.js';

/** The wall time for rendering. Actions read `services.readClock()` and not this store. */
export function createClockStore({ services }) {
  function readTime() {
    const now = services.readClock();
    return { wallMs: now.wallMs, localDay: getLocalDay(now) };
  }

  return createStore((set) => ({ ...readTime(), refreshClock: () => set(readTime()) }));
}
