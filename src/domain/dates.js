import dayjs from 'dayjs';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns the date of an Instant in the device's zone, as YYYY-MM-DD. */
export function getLocalDay({ wallMs, utcOffsetMinutes }) {
  return new Date(wallMs + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
}

function getRelativeDayName(date, localDay) {
  return RELATIVE_DAY_NAMES[Math.round(date.startOf('day').diff(localDay, 'day', true))];
}

/** Formats `time` relative to `localDay`: "Today, 07:42", "Sun 3 Jan, 09:50". */
export function formatDateTime(time, localDay) {
  const date = dayjs(time);
  const dateFormat = date.isSame(localDay, 'year') ? 'ddd D MMM' : 'D MMM YYYY';
  return `${getRelativeDayName(date, localDay) ?? date.format(dateFormat)}, ${formatTime(date)}`;
}

/** Formats `time` for use inside a sentence: "tomorrow at 07:30", "on Sun 3 Jan at 09:50". */
export function formatDayAndTime(time, localDay) {
  const date = dayjs(time);
  const day = getRelativeDayName(date, localDay)?.toLowerCase() ?? date.format('[on] ddd D MMM');
  return `${day} at ${formatTime(date)}`;
}

export function formatTime(time) {
  return dayjs(time).format('HH:mm');
}

export function formatDate(time) {
  return dayjs(time).format('D MMM YYYY');
}

export function formatMonth(time) {
  return dayjs(time).format('MMMM YYYY');
}
