import { View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';

/** One item of a bulleted or numbered list. */
export function ListItem({ marker = '•', ...textProps }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`flex-row gap-2`}>
      <AppText tone="accent" isTabular aria-hidden={marker === '•'}>
        {marker}
      </AppText>
      <AppText style={tw`flex-1`} {...textProps} />
    </View>
  );
}
