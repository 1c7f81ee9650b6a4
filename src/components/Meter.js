import { View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';

/** A horizontal bar filled to `fraction`, from 0 to 1. */
export function Meter({ label, fraction }) {
  const { tw } = useAppTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`h-1.5 self-stretch rounded-full bg-hairline`}
    >
      <View style={[tw`h-1.5 rounded-full bg-accent`, { width: `${percent}%` }]} />
    </View>
  );
}
