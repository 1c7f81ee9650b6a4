import { useEffect } from 'react';

import { isTimedStep } from '../../domain/recipe.js';
import { useStores } from '../../hooks/useStores.js';

export const TICK_INTERVAL_MS = 100;
const STEEP_TICK_INTERVAL_MS = 1000;

/** Updates the store's reading while a timer runs. Ticks only sample the clock; none is counted. */
export function useBrewTicker(session, step) {
  const { brew: brewStore } = useStores();

  useEffect(() => {
    if (session.status === 'paused' || !isTimedStep(step)) return undefined;
    const intervalMs = session.status === 'steeping' ? STEEP_TICK_INTERVAL_MS : TICK_INTERVAL_MS;

    let timer;
    // Ticks fall on multiples of the step's elapsed time, so that figures and cues change on time.
    function scheduleTick() {
      const { stepElapsedMs } = brewStore.getState().reading;
      const nextTickMs = (Math.floor(stepElapsedMs / intervalMs) + 1) * intervalMs;
      timer = setTimeout(() => {
        brewStore.getState().updateReading();
        scheduleTick();
      }, nextTickMs - stepElapsedMs);
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [brewStore, session, step]);
}
