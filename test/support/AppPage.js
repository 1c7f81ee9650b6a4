import { createStorageItems, START_MS } from './seedData.js';

// Longer than the interval in which Brew mode treats a second tap as a double tap.
const TAP_SEPARATION_MS = 400;
const ANIMATION_DURATION_MS = 400;

/** The page object for the built preview. */
export class AppPage {
  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  /** Replaces all stored data with `seed` (see createStorageItems). */
  async storeSeed(seed) {
    await this.page.goto(`${this.url}/metadata.json`);
    await this.page.evaluate((items) => {
      localStorage.clear();
      Object.assign(localStorage, items);
    }, createStorageItems(seed));
  }

  /** Opens the app on `seed`, with the clock at START_MS. */
  async launch(seed = {}) {
    await this.page.clock.install({ time: START_MS });
    await this.storeSeed(seed);
    await this.relaunch();
  }

  async relaunch() {
    await this.page.clock.resume();
    await this.page.goto(this.url);
    await this.page.getByTestId('method-row').first().waitFor();
  }

  /** Stops the clock. Afterwards time moves only through `advanceClock`. */
  async pauseClock() {
    const nowMs = await this.page.evaluate(() => Date.now());
    await this.page.clock.pauseAt(nowMs + 5000);
  }

  finishAnimations() {
    return this.page.clock.runFor(ANIMATION_DURATION_MS);
  }

  advanceClock(durationMs) {
    return this.page.clock.fastForward(durationMs);
  }

  /** `visibilityState` is 'hidden' or 'visible', which the app reads as background and active. */
  setVisibility(visibilityState) {
    return this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }

  async stayInBackground(durationMs) {
    await this.setVisibility('hidden');
    await this.advanceClock(durationMs);
    await this.setVisibility('visible');
  }

  getControl(role, name) {
    // The last match is the one in an open dialog, if there is one.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getInput(name) {
    return this.getControl('textbox', name);
  }

  /** Narrows `locator` to the screen in front. Covered screens and inactive tabs stay mounted. */
  filterActive(locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }

  getText(text) {
    return this.filterActive(this.page.getByText(text, { exact: true }));
  }

  getByTestId(testId) {
    return this.filterActive(this.page.getByTestId(testId));
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  /** Taps Next, Back or Done, and lets enough time pass for another tap to count. */
  async tapStepButton(name) {
    await this.tapButton(name);
    await this.advanceClock(TAP_SEPARATION_MS);
  }

  selectOption(name) {
    return this.getControl('radio', name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  searchMethods(query) {
    return this.getControl('searchbox', 'Search 25 methods').fill(query);
  }

  async openMethod(name) {
    await this.searchMethods(name);
    await this.tapButton(new RegExp(`^${name},`));
  }

  async openLogEditor(methodName) {
    await this.openMethod(methodName);
    await this.tapButton('Log a brew');
  }

  async openCoach(methodName) {
    await this.openTab('Coach');
    await this.chooseMethod(methodName);
  }

  async openPaywall() {
    await this.openTab('Settings');
    await this.tapButton('Go Pro');
  }

  async restorePurchase(reference) {
    await this.tapButton('Restore purchase');
    await this.getInput('Purchase reference').fill(reference);
    await this.tapButton('Restore');
  }

  async setStandInMode(modeLabel) {
    await this.tapButton('Dev panel');
    await this.selectOption(modeLabel);
    await this.tapButton('Close dev panel');
  }

  async openBrewMode(methodName) {
    await this.openMethod(methodName);
    await this.tapButton('Brew now');
  }

  /** Starts a brew on a paused clock, then taps Next `nextCount` times. */
  async startBrew(methodName, nextCount = 0) {
    await this.openBrewMode(methodName);
    await this.pauseClock();
    await this.tapButton('Start');
    for (let tapCount = 0; tapCount < nextCount; tapCount += 1) await this.tapStepButton('Next');
  }

  async pickMethod(name) {
    await this.getControl('searchbox', 'Search methods').fill(name);
    await this.tapButton(name);
  }

  async chooseMethod(name) {
    await this.tapButton(/^Method: /);
    await this.pickMethod(name);
  }

  async sendQuestion(question) {
    await this.getInput('Your question').fill(question);
    await this.tapButton('Send');
  }

  async swipeLeft(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.move(x + width - 30, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 200, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  /** `file` is a path, or `{ name, mimeType, buffer }`. */
  async chooseImportFile(file) {
    const chooserEvent = this.page.waitForEvent('filechooser');
    await this.tapButton('Import log');
    await (await chooserEvent).setFiles(file);
  }

  chooseImportText(text) {
    return this.chooseImportFile({
      name: 'log.json',
      mimeType: 'application/json',
      buffer: Buffer.from(text),
    });
  }

  /** Returns the stored BrewEntries, newest first. */
  readStoredEntries() {
    return this.page.evaluate(() =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('pourwell:entry:'))
        .map(([, text]) => JSON.parse(text).data)
        .sort((first, second) => second.brewedAt.localeCompare(first.brewedAt)),
    );
  }
}
