import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

/** Keeps a screen inside the safe area, above the keyboard and at a readable width. */
export function Screen({ hasTabBar = false, children }) {
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };

  return (
    // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={tw`flex-1 bg-background`}
    >
      <View style={[tw`w-full max-w-content flex-1 self-center`, safeAreaStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

function LeaveButton({ kind }) {
  const navigation = useNavigation();
  const [icon, label] = kind === 'back' ? ['arrow-left', 'Go back'] : ['close', 'Close'];
  return <IconButton icon={icon} label={label} onPress={() => navigation.goBack()} />;
}

/** `leaveButton` is 'back', 'close' or undefined. `children` are the trailing controls. */
export function ScreenHeader({ title, leaveButton, isCompact = false, children }) {
  const { tw } = useAppTheme();
  return (
    <View
      style={tw.style('min-h-14 flex-row items-center gap-1 pr-2', leaveButton ? 'pl-2' : 'pl-4')}
    >
      {leaveButton && <LeaveButton kind={leaveButton} />}
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'header'}
        maxFontSizeMultiplier={isCompact ? 1 : 1.3}
        style={tw`flex-1`}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function ScreenBody({ style, children }) {
  const { tw } = useAppTheme();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`grow gap-5 px-5 pb-6 pt-1`, style]}
    >
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children }) {
  const { tw } = useAppTheme();
  return <View style={tw`gap-2.5 border-t border-hairline px-5 py-3`}>{children}</View>;
}
