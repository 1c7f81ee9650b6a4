import { View } from 'react-native';

import { Field } from '../../components/Field.js';
import { Icon } from '../../components/Icon.js';
import { formatRating } from '../../components/Stars.js';
import { Touchable } from '../../components/Touchable.js';
import { formatCount } from '../../domain/format.js';
import { RATING_RANGE } from '../../domain/limits.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

const RATINGS = Array.from({ length: RATING_RANGE.max }, (_, index) => index + 1);

/** Choosing the current rating again clears it to null. */
export function RatingInput({ rating, onChange }) {
  const { tw, colors } = useAppTheme();
  return (
    <Field label="Rating" note={formatRating(rating)} style={tw`gap-0`}>
      <View role="radiogroup" aria-label="Rating" style={tw`-ml-1.5 flex-row`}>
        {RATINGS.map((value) => {
          const isFilled = rating !== null && value <= rating;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={formatCount(value, 'star')}
              aria-checked={value === rating}
              onPress={() => onChange(value === rating ? null : value)}
              style={tw`h-13 w-13 items-center justify-center`}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={42}
                color={isFilled ? colors.accent : colors.fieldBorder}
              />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
