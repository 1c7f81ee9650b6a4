import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** A decorative icon. The control that contains it provides the accessible name. */
export function Icon({ name, color, size = 24 }) {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
