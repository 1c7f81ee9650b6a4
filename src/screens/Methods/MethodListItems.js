import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { PictureRow } from '../../components/PictureRow.js';
import { FAMILY_NAMES } from '../../constants/families.js';
import { formatBrewTime, formatCount, formatDuration } from '../../domain/format.js';
import { formatRatio } from '../../domain/ratio.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

export const MethodRow = memo(function MethodRow({ method }) {
  const navigation = useNavigation();
  const ratio = formatRatio(method.ratio);

  function openMethod() {
    Keyboard.dismiss();
    navigation.navigate('MethodDetail', { methodId: method.id });
  }

  return (
    <PictureRow
      method={method}
      title={method.name}
      subtitle={method.tagline}
      aria-label={`${method.name}, ${method.tagline}, ratio ${ratio}, ${formatDuration(method.totalTimeSec)}`}
      testID="method-row"
      onPress={openMethod}
    >
      <AppText variant="rowTitle">{ratio}</AppText>
      <AppText variant="secondary" tone="muted">
        {formatBrewTime(method.totalTimeSec)}
      </AppText>
    </PictureRow>
  );
});

export const FamilyHeading = memo(function FamilyHeading({ family, methodCount }) {
  const { tw, familyColors } = useAppTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2 px-4 pb-1 pt-4`}>
      <View style={[tw`h-2 w-2 rounded-full`, { backgroundColor: familyColors[family].ink }]} />
      <AppText role="heading" aria-level={2} variant="bodyBold" style={tw`grow`}>
        {FAMILY_NAMES[family]}
      </AppText>
      <AppText variant="secondary" tone="muted">
        {formatCount(methodCount, 'method')}
      </AppText>
    </View>
  );
});
