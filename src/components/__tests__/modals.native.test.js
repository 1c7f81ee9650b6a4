import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { openTab, pressButton, queryHeading } from '../../../test/support/nativeActions.js';
import { describeOnPlatform } from '../../../test/support/nativeSystem.js';
import { renderApp } from '../../../test/support/renderApp.js';

async function openDialog() {
  await renderApp();
  await openTab('Settings');
  await pressButton('Clear coach history');
}

test('a dialog hides the screen behind it from screen readers until it closes', async () => {
  await openDialog();
  expect(queryHeading('Settings')).not.toBeOnTheScreen();

  await pressButton('Cancel');

  expect(queryHeading('Settings')).toBeOnTheScreen();
});

// On iOS, Paper splits a surface's style between an outer view and this inner view.
describeOnPlatform('ios', () => {
  function getInnerSurfaceStyle() {
    return StyleSheet.flatten(screen.getByTestId('modal-surface').props.style);
  }

  test('the inner surface of a dialog is not constrained below the outer one', async () => {
    await openDialog();

    expect(getInnerSurfaceStyle()).not.toHaveProperty('maxHeight');
    expect(getInnerSurfaceStyle()).not.toHaveProperty('maxWidth');
  });

  test('the inner surface of the method picker fills the outer one', async () => {
    await renderApp();
    await openTab('Coach');

    await pressButton(/^Method:/);

    expect(getInnerSurfaceStyle().flex).toBe(1);
  });
});
