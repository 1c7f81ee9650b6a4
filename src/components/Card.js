import { View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';

export function Card({ style, ...props }) {
  const { tw } = useAppTheme();
  return <View style={[tw`gap-3 rounded-xl bg-surface p-4`, style]} {...props} />;
}
