import {
  formatBrewTime,
  formatClock,
  formatDuration,
  formatFahrenheit,
  formatGrams,
} from '../format.js';

test.each([
  [0, '0:00', '0 s', '0:00'],
  [28, '0:28', '28 s', '0:28'],
  [165, '2:45', '2 min 45 s', '2:45'],
  [3599, '59:59', '59 min 59 s', '59:59'],
  [57_600, '16:00:00', '16 h', '16 h'],
  [57_912, '16:05:12', '16 h 5 min 12 s', '16 h 5 min'],
])('%d s is %j on a timer, %j in words and %j as a brew time', (totalSec, ...expected) => {
  expect([formatClock(totalSec), formatDuration(totalSec), formatBrewTime(totalSec)]).toEqual(
    expected,
  );
});

test.each([
  [0, '32 °F'],
  [93, '199 °F'],
  [92.5, '199 °F'],
  [100, '212 °F'],
])('%d °C is %s', (tempC, expected) => {
  expect(formatFahrenheit(tempC)).toBe(expected);
});

test('a weight shows no floating-point error', () => {
  expect(formatGrams(0.1 + 0.2)).toBe('0.3 g');
});
