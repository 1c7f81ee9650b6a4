import { createStore } from 'zustand/vanilla';

import { getMethod } from '../data/methods.js';
import { getDueCue } from '../domain/brewCues.js';
import { getReading } from '../domain/brewReading.js';
import {
  advanceExpiredSteps,
  catchUp,
  createSession,
  enterBackground,
  enterForeground,
  finishSession,
  goToNextStep,
  goToPreviousStep,
  isInProgress,
  pauseSession,
  resumeSession,
  startSession,
} from '../domain/brewSession.js';
import { buildRecipe, getParameters } from '../domain/recipe.js';

/**
 * @typedef {object} Brew
 * @property {string} id
 * @property {object} recipe The result of `buildRecipe`.
 * @property {import('../domain/brewSession.js').BrewSession} session
 * @property {string | null} startedAt ISO timestamp.
 */

const DOUBLE_TAP_INTERVAL_MS = 350;

function serializeBrew({ id, recipe, session, startedAt }, now) {
  return {
    id,
    methodId: recipe.id,
    parameters: getParameters(recipe),
    session: enterBackground(session, recipe.steps, now),
    startedAt,
  };
}

function deserializeBrew({ id, methodId, parameters, session, startedAt }) {
  return { id, recipe: buildRecipe(getMethod(methodId), parameters), session, startedAt };
}

/** A cue that the device cannot play must not interrupt the brew, which the screen still shows. */
function ignoreCueError() {}

export function createBrewStore({ services, database, settings, snackbar, tastings }) {
  const { cuePlayer, readClock } = services;
  let lastStepTap = null;

  function playCue(cue) {
    const { isSoundEnabled, isHapticsEnabled } = settings.getState();
    if (isSoundEnabled) cuePlayer.playSound(cue).catch(ignoreCueError);
    if (isHapticsEnabled) cuePlayer.playHaptic(cue).catch(ignoreCueError);
  }

  /** An undefined `storedBrew` removes the record, because JSON serialization omits its key. */
  function writeBrew(id, storedBrew) {
    database.brews
      .update((stored) => ({ ...stored, [id]: storedBrew }))
      .catch(() => {
        if (storedBrew?.session.status !== 'steeping') return;
        snackbar.getState().showMessage('This steep could not be saved. Note its ready time.');
      });
  }

  return createStore((set, get) => {
    function activateBrew(brew) {
      cuePlayer.loadSounds().catch(ignoreCueError);
      set({
        activeBrew: brew,
        reading: getReading(brew.session, brew.recipe.steps, readClock()),
      });
    }

    function listOtherSavedBrews(id) {
      return get().savedBrews.filter((brew) => brew.id !== id);
    }

    function applyTransition(transition) {
      const { activeBrew, reading: previousReading } = get();
      const { steps } = activeBrew.recipe;
      const now = readClock();

      let session = transition(activeBrew.session, steps, now);
      if (settings.getState().isAutoAdvanceEnabled) {
        session = advanceExpiredSteps(session, steps, now);
      }
      const hasChanged = session !== activeBrew.session;
      const brew = hasChanged ? { ...activeBrew, session } : activeBrew;
      const reading = getReading(session, steps, now);

      const cue = getDueCue(previousReading, reading, steps);
      if (cue) playCue(cue);
      set({ activeBrew: brew, reading });
      if (!hasChanged) return;

      writeBrew(brew.id, isInProgress(session) ? serializeBrew(brew, now) : undefined);
      // Advice is for the next cup only, and that cup has now been brewed.
      if (session.status === 'done') tastings.getState().clearTasting(brew.recipe.id);
    }

    function applyStepTap(transition) {
      const { monotonicMs } = readClock();
      const isDoubleTap =
        lastStepTap?.transition === transition &&
        monotonicMs - lastStepTap.monotonicMs < DOUBLE_TAP_INTERVAL_MS;
      if (isDoubleTap) return;
      lastStepTap = { transition, monotonicMs };
      applyTransition(transition);
    }

    return {
      /** The Brew that Brew mode shows or last showed, or null. */
      activeBrew: null,
      /** The BrewReading of `activeBrew` at the last tick. */
      reading: null,
      /** Brews that can be reopened: steeps, and brews interrupted by the end of the process. */
      savedBrews: [],

      async loadBrews() {
        const storedBrews = Object.values(await database.brews.read());
        set({ savedBrews: storedBrews.map(deserializeBrew) });
      },

      openNewBrew(methodId, parameters) {
        const recipe = buildRecipe(getMethod(methodId), parameters);
        const session = createSession(recipe.steps);
        activateBrew({ id: services.createId(), recipe, session, startedAt: null });
      },

      /** The away time of an interrupted brew runs until the brew is reopened. */
      openSavedBrew(brew) {
        const session = enterForeground(brew.session, brew.recipe.steps, readClock());
        activateBrew({ ...brew, session });
      },

      discardBrew(id) {
        set({ savedBrews: listOtherSavedBrews(id) });
        writeBrew(id, undefined);
      },

      /** Called on leaving Brew mode. A steep continues; any other brew is discarded. */
      closeBrew() {
        const { activeBrew, discardBrew } = get();
        if (activeBrew.session.status === 'steeping') {
          set({ savedBrews: [...listOtherSavedBrews(activeBrew.id), activeBrew] });
        } else {
          discardBrew(activeBrew.id);
        }
      },

      changeParameters(changes) {
        const { activeBrew } = get();
        const parameters = { ...getParameters(activeBrew.recipe), ...changes };
        const recipe = buildRecipe(getMethod(activeBrew.recipe.id), parameters);
        set({ activeBrew: { ...activeBrew, recipe } });
      },

      startBrew() {
        const startedAt = new Date(readClock().wallMs).toISOString();
        set({ activeBrew: { ...get().activeBrew, startedAt } });
        applyTransition(startSession);
      },

      updateReading: () => applyTransition((session) => session),
      goToNextStep: () => applyStepTap(goToNextStep),
      goToPreviousStep: () => applyStepTap(goToPreviousStep),
      finishBrew: () => applyTransition(finishSession),
      pauseBrew: () => applyTransition(pauseSession),
      resumeBrew: () => applyTransition(resumeSession),
      catchUp: () => applyTransition(catchUp),
      enterBackground: () => applyTransition(enterBackground),
      enterForeground: () => applyTransition(enterForeground),
    };
  });
}
