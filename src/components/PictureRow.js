import { View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';
import { MethodPicture } from './MethodPicture.js';
import { Touchable } from './Touchable.js';

/** The app's list row. `children` trail the text, or go below it at large text sizes. */
export function PictureRow({ method, title, subtitle, style, children, ...props }) {
  const { tw, isLargeText } = useAppTheme();
  return (
    <Touchable style={[tw`min-h-17 flex-row items-center gap-3 px-4 py-2`, style]} {...props}>
      <MethodPicture method={method} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="secondary" tone="muted">
          {subtitle}
        </AppText>
        {isLargeText && children}
      </View>
      {!isLargeText && children && <View style={tw`items-end gap-0.5`}>{children}</View>}
    </Touchable>
  );
}
