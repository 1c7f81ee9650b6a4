import { TextInput, View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { TYPOGRAPHY } from '../theme.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';

export function SearchField({ placeholder, value, onChangeText, style }) {
  const { tw, colors } = useAppTheme();
  return (
    <View style={[tw`min-h-11 flex-row items-center gap-1`, style]}>
      <Icon name="magnify" color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={[TYPOGRAPHY.input, tw`min-h-11 min-w-0 flex-1 px-2 text-text`]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
