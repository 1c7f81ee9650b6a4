import DatePickerModule from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import TimePickerModule from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { render, screen } from '@testing-library/react-native';

import { fireAndFlush, pressButton } from '../../../test/support/nativeActions.js';
import { describeOnPlatform } from '../../../test/support/nativeSystem.js';
import { ThemeContext } from '../../hooks/useAppTheme.js';
import { createTheme } from '../../theme.js';
import { NativeDateTimeInput } from '../NativeDateTimeInput.js';

const INITIAL_DATE = new Date(2027, 0, 8, 7, 42);
const PICKED_DATE = new Date(2027, 0, 3, 16, 5);

function renderInput(colorScheme = 'light') {
  const onChange = jest.fn();
  render(
    <ThemeContext value={createTheme(colorScheme)}>
      <NativeDateTimeInput value={INITIAL_DATE} onChange={onChange} />
    </ThemeContext>,
  );
  return { onChange };
}

describeOnPlatform('ios', () => {
  test('shows the value in one date and time control', () => {
    renderInput();

    expect(screen.getByLabelText('Date and time').props).toMatchObject({
      mode: 'datetime',
      date: INITIAL_DATE.getTime(),
    });
  });

  test('follows the dark theme', () => {
    renderInput('dark');

    expect(screen.getByLabelText('Date and time')).toHaveProp('themeVariant', 'dark');
  });

  test('reports the picked value', async () => {
    const { onChange } = renderInput();

    await fireAndFlush(screen.getByLabelText('Date and time'), 'change', {
      nativeEvent: { timestamp: PICKED_DATE.getTime() },
    });

    expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });
});

describeOnPlatform('android', () => {
  describe.each([
    ['Date: 8 Jan 2027', DatePickerModule, 'dateSetAction'],
    ['Time: 07:42', TimePickerModule, 'timeSetAction'],
  ])('the button "%s"', (buttonName, nativeModule, confirmAction) => {
    test('opens its dialog at the current value', async () => {
      nativeModule.open.mockResolvedValueOnce({ action: 'dismissedAction' });
      renderInput();

      await pressButton(buttonName);

      expect(nativeModule.open).toHaveBeenCalledWith(
        expect.objectContaining({ value: INITIAL_DATE.getTime() }),
      );
    });

    test('reports the picked value', async () => {
      nativeModule.open.mockResolvedValueOnce({
        action: confirmAction,
        timestamp: PICKED_DATE.getTime(),
      });
      const { onChange } = renderInput();

      await pressButton(buttonName);

      expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
    });

    test('reports nothing if its dialog is dismissed', async () => {
      nativeModule.open.mockResolvedValueOnce({ action: 'dismissedAction' });
      const { onChange } = renderInput();

      await pressButton(buttonName);

      expect(onChange).not.toHaveBeenCalled();
    });
  });
});
