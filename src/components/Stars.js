import { RATING_RANGE } from '../domain/limits.js';
import { AppText } from './AppText.js';

export function formatRating(rating) {
  return rating === null ? 'Not rated' : `${rating} of ${RATING_RANGE.max} stars`;
}

export function Stars({ rating }) {
  if (rating === null) {
    return (
      <AppText variant="secondary" tone="muted">
        {formatRating(rating)}
      </AppText>
    );
  }
  return (
    <AppText role="img" aria-label={formatRating(rating)} variant="secondary" tone="accent">
      {'★'.repeat(rating).padEnd(RATING_RANGE.max, '☆')}
    </AppText>
  );
}
