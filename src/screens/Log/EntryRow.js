import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useRef } from 'react';

import { AppText } from '../../components/AppText.js';
import { PictureRow } from '../../components/PictureRow.js';
import { formatRating, Stars } from '../../components/Stars.js';
import { getMethod } from '../../data/methods.js';
import { formatDateTime } from '../../domain/dates.js';
import { formatRatio } from '../../domain/ratio.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useClockStore } from '../../hooks/useStores.js';
import { SWIPE_START_DISTANCE, SwipeToDelete } from './SwipeToDelete.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const EntryRow = memo(function EntryRow({ entry, monthHeading, onRequestDelete }) {
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const localDay = useClockStore((state) => state.localDay);
  const requestDelete = useCallback(() => onRequestDelete(entry), [entry, onRequestDelete]);
  const pressStartXRef = useRef(0);

  const method = getMethod(entry.methodId);
  const dateTime = formatDateTime(entry.brewedAt, localDay);
  const ratio = formatRatio(entry.ratio);

  function openEditor({ nativeEvent }) {
    // A swipe with a mouse also ends in a press. A screen reader's press has no position.
    const isSwipe =
      nativeEvent.pageX > 0 && pressStartXRef.current - nativeEvent.pageX > SWIPE_START_DISTANCE;
    if (!isSwipe) navigation.navigate('LogEditor', { entry });
  }

  return (
    <>
      {monthHeading && (
        <AppText role="heading" aria-level={2} variant="bodyBold" style={tw`px-4 pb-1 pt-4`}>
          {monthHeading}
        </AppText>
      )}
      <SwipeToDelete onSwipe={requestDelete}>
        <PictureRow
          method={method}
          title={method.name}
          subtitle={dateTime}
          aria-label={`${method.name}, ${dateTime}, ratio ${ratio}, ${formatRating(entry.rating)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={requestDelete}
          testID="entry-row"
          onPressIn={({ nativeEvent }) => {
            pressStartXRef.current = nativeEvent.pageX;
          }}
          onPress={openEditor}
        >
          <AppText variant="rowTitle">{ratio}</AppText>
          <Stars rating={entry.rating} />
        </PictureRow>
      </SwipeToDelete>
    </>
  );
});
