import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

/** A decorative icon. The control that contains it provides the accessible name. */
export const Icon = memo(function Icon({ name, color, size = 24 }) {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
});
