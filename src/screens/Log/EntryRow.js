import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { PictureRow } from '../../components/PictureRow.js';
import { formatRating, Stars } from '../../components/Stars.js';
import { getMethod } from '../../data/methods.js';
import { formatDateTime } from '../../domain/dates.js';
import { formatRatio } from '../../domain/ratio.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useClockStore } from '../../hooks/useStores.js';

const MAX_PRESS_DISTANCE = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function DeleteIndicator() {
  const { tw, colors } = useAppTheme();
  return (
    <View style={tw`w-22 items-center justify-center bg-error`}>
      <Icon name="trash-can-outline" color={colors.background} />
    </View>
  );
}

function renderDeleteIndicator() {
  return <DeleteIndicator />;
}

export const EntryRow = memo(function EntryRow({ entry, monthHeading, onRequestDelete }) {
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const localDay = useClockStore((state) => state.localDay);
  const swipeableRef = useRef(null);
  const pressStartXRef = useRef(0);

  const method = getMethod(entry.methodId);
  const dateTime = formatDateTime(entry.brewedAt, localDay);
  const ratio = formatRatio(entry.ratio);

  function openEditor({ nativeEvent }) {
    // A swipe with a mouse also ends in a press. A screen reader's press has no position.
    const isSwipe =
      nativeEvent.pageX > 0 && pressStartXRef.current - nativeEvent.pageX > MAX_PRESS_DISTANCE;
    if (!isSwipe) navigation.navigate('LogEditor', { entry });
  }

  return (
    <>
      {monthHeading && (
        <AppText role="heading" aria-level={2} variant="bodyBold" style={tw`px-4 pb-1 pt-4`}>
          {monthHeading}
        </AppText>
      )}
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteIndicator}

        onSwipeableWillOpen={() => {
          swipeableRef.current.close();
          onRequestDelete(entry);
        }}
      >
        <View style={tw`bg-background`}>
          <PictureRow
            method={method}
            title={method.name}
            subtitle={dateTime}
            aria-label={`${method.name}, ${dateTime}, ratio ${ratio}, ${formatRating(entry.rating)}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onRequestDelete(entry)}
            testID="entry-row"
            onPressIn={({ nativeEvent }) => {
              pressStartXRef.current = nativeEvent.pageX;
            }}
            onPress={openEditor}
          >
            <AppText variant="rowTitle">{ratio}</AppText>
            <Stars rating={entry.rating} />
          </PictureRow>
        </View>
      </ReanimatedSwipeable>
    </>
  );
});
