import { CodedError } from '../../src/domain/CodedError.js';
import { getLocalDay } from '../../src/domain/dates.js';
import { loadDeferredState, loadLaunchState } from '../../src/state/createStores.js';
import { buildEntry, ENTRY_FIELDS } from './recordFactories.js';
import { DAY_MS, HOUR_MS } from './simulatedDevice.js';

// Each action drives the stores of an app model, updates its expected state and returns an outcome.

/** Applies `changes` (notes by id; undefined deletes). An interrupted change may or may not apply. */
async function changeLog(model, changes, startAction, fault) {
  const previousCount = Object.keys(model.notesById).length;
  const addedCount = Object.keys(changes).filter((id) => !(id in model.notesById)).length;
  const { outcome, isPro } = await model.runAction(startAction, fault);

  const isOverCap = !isPro && addedCount > 0 && previousCount + addedCount > 20;
  if (!fault) expect(outcome).toBe(isOverCap ? 'logFull' : 'confirmed');
  if (isOverCap) return outcome;

  const actualNotesById = model.readNotesById();
  for (const [id, notes] of Object.entries(changes)) {
    if (outcome !== 'confirmed' && actualNotesById[id] !== notes) continue;
    if (notes === undefined) delete model.notesById[id];
    else model.notesById[id] = notes;
  }
  return outcome;
}

function selectEntry({ app }, index) {
  return app.log.entries[index % app.log.entries.length];
}

function saveEntry(model, { fault }) {
  const id = model.device.createId();
  return changeLog(
    model,
    { [id]: id },
    (app) => app.log.saveEntry(id, { ...ENTRY_FIELDS, notes: id }),
    fault,
  );
}

function editEntry(model, { index, fault }) {
  const entry = selectEntry(model, index);
  if (!entry) return 'skipped';
  const notes = model.device.createId();
  return changeLog(
    model,
    { [entry.id]: notes },
    (app) => app.log.saveEntry(entry.id, { notes }),
    fault,
  );
}

function deleteEntry(model, { index, fault }) {
  const entry = selectEntry(model, index);
  if (!entry) return 'skipped';
  return changeLog(model, { [entry.id]: undefined }, (app) => app.log.deleteEntry(entry.id), fault);
}

/** Imports up to three new entries, a later version of one entry and an earlier version of all. */
function importEntries(model, { index, fault }) {
  const { createId } = model.device;
  const createVersion = (entry, offsetMs) => ({
    ...entry,
    notes: createId(),
    updatedAt: new Date(Date.parse(entry.updatedAt) + offsetMs).toISOString(),
  });
  const { entries } = model.app.log;
  const appliedEntries = [
    ...Array.from({ length: index % 4 }, () => buildEntry(index, { id: createId() })),
    ...entries.slice(index, index + 1).map((entry) => createVersion(entry, 1)),
  ];
  const importedEntries = [...appliedEntries, ...entries.map((entry) => createVersion(entry, -1))];
  const changes = Object.fromEntries(appliedEntries.map(({ id, notes }) => [id, notes]));
  return changeLog(model, changes, (app) => app.log.importEntries(importedEntries), fault);
}

async function submitAsk(model, question, startAction, { coachErrorCode, fault }) {
  model.device.coachClient.ask = async () => {
    if (coachErrorCode) throw new CodedError(coachErrorCode, 'Simulated failure.');
    return 'Grind finer.';
  };
  const localDay = getLocalDay(model.device.clock);
  const answerCount = model.freeAnswerCountsByDay[localDay] ?? 0;
  const { outcome, value, isPro } = await model.runAction(startAction, fault);

  if (!fault) expect(outcome === 'quotaExceeded').toBe(!isPro && answerCount === 3);
  const ask = model.app.coach.asks.find((other) => other.question === question);
  if (ask?.status === 'answered' && !isPro) {
    expect(answerCount).toBeLessThan(3);
    model.freeAnswerCountsByDay[localDay] = answerCount + 1;
  }
  return value?.status ?? outcome;
}

function sendQuestion(model, parameters) {
  const question = model.device.createId();
  return submitAsk(model, question, (app) => app.coach.sendQuestion('v60', question), parameters);
}

function retryAsk(model, parameters) {
  const ask = model.app.coach.asks.find(({ status }) => status === 'failed');
  if (!ask) return 'skipped';
  return submitAsk(model, ask.question, (app) => app.coach.retryAsk(ask), parameters);
}

async function clearHistory(model, { fault }) {
  return (await model.runAction((app) => app.coach.clearHistory(), fault)).outcome;
}

async function buyPlan(model, { billingMode, fault }) {
  await model.device.configureBilling({ billingMode });
  return (await model.runAction((app) => app.entitlement.buyPlan('monthly'), fault)).outcome;
}

async function relaunchApp(model, { billingMode, fault }) {
  await model.device.configureBilling({ billingMode });
  model.app = model.device.spawnApp();
  const loadState = ({ stores, entitlement }) =>
    Promise.all([
      loadLaunchState(stores),
      entitlement.refreshEntitlement(),
      loadDeferredState(stores),
    ]);
  return (await model.runAction(loadState, fault)).outcome;
}

async function lapseSubscription({ app, device }) {
  const wasPro = await app.entitlement.checkIsPro();
  device.advanceTime(34 * DAY_MS);
  return wasPro ? 'confirmed' : 'skipped';
}

function changeClock({ device }, { hours }) {
  device.clock.wallMs += 2 * hours * HOUR_MS;
  return 'confirmed';
}

function changeZone({ device }, { hours }) {
  device.clock.utcOffsetMinutes = hours * 60;
  return 'confirmed';
}

export const MODEL_ACTIONS = {
  saveEntry,
  editEntry,
  deleteEntry,
  importEntries,
  sendQuestion,
  retryAsk,
  clearHistory,
  buyPlan,
  relaunchApp,
  lapseSubscription,
  changeClock,
  changeZone,
};
