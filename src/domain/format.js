import { roundTo } from './rounding.js';

const SECONDS_PER_HOUR = 3600;

function splitDuration(totalSec) {
  return {
    hours: Math.floor(totalSec / SECONDS_PER_HOUR),
    minutes: Math.floor((totalSec % SECONDS_PER_HOUR) / 60),
    seconds: totalSec % 60,
  };
}

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

export function formatGrams(weightG) {
  return `${roundTo(weightG, 2)} g`;
}

export function formatCelsius(tempC) {
  return `${tempC} °C`;
}

export function formatFahrenheit(tempC) {
  return `${roundTo(tempC * 1.8 + 32, 0)} °F`;
}

/** Formats whole seconds as a timer: "2:45" or "1:02:45". */
export function formatClock(totalSec) {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

/** Formats whole seconds with units: "28 s", "2 min 45 s" or "16 h". */
export function formatDuration(totalSec) {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  const parts = [];
  if (hours > 0) parts.push(`${hours} h`);
  if (minutes > 0) parts.push(`${minutes} min`);
  if (seconds > 0 || totalSec === 0) parts.push(`${seconds} s`);
  return parts.join(' ');
}

/** Formats whole seconds as a timer below one hour, otherwise as hours and minutes. */
export function formatBrewTime(totalSec) {
  return totalSec < SECONDS_PER_HOUR
    ? formatClock(totalSec)
    : formatDuration(totalSec - (totalSec % 60));
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
