import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, openTab, pressButton } from '../../../test/support/nativeActions.js';
import { renderApp } from '../../../test/support/renderApp.js';

const TAB_PRELOAD_DURATION_MS = 5000;

test('a notice on a preloaded tab is not announced over the visible tab', async () => {
  await renderApp({ serviceOverrides: { coachClient: null } });

  await advanceTime(TAB_PRELOAD_DURATION_MS);

  expect(
    screen.getByText(/^The coach is not set up/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('a notice on a newly opened screen is announced', async () => {
  await renderApp({ serviceOverrides: { billing: null } });
  await openTab('Settings');

  await pressButton('Go Pro');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Purchases are not available in this build.',
  );
});
