import { METHODS } from '../support/seedData.js';
import { expect, test } from './fixtures.js';

const COUNT_IN_MS = 3000;
const MAX_TIMER_STEP_SEC = 1800;

for (const { name, steps } of METHODS) {
  test(`${name} brews to its end with every target shown`, async ({ app }) => {
    await app.launch();
    await app.startBrew(name);
    const firstTimedStep = steps.find((step) => step.durationSec !== null);

    for (const step of steps) {
      if (step === firstTimedStep) await app.advanceClock(COUNT_IN_MS);
      await expect(app.getText(`Step ${step.index + 1} of ${steps.length}`)).toBeVisible();
      await expect(app.getByTestId('step-target')).toHaveText(
        step.targetWaterG === null ? [] : [`${step.targetWaterG} g`],
      );

      await app.advanceClock((step.durationSec ?? 5) * 1000);
      const advancesByItself = step.endsBy === 'clock' && step.durationSec <= MAX_TIMER_STEP_SEC;
      if (!advancesByItself) await app.tapButton(step === steps.at(-1) ? 'Done' : 'Next');
    }

    await expect(app.getText(/^Right on the recipe’s/)).toBeVisible();
  });
}
