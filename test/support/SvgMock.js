import { View } from 'react-native';

/** Replaces the components that Metro's SVG transformer generates from `.svg` files. */
export default function SvgMock(props) {
  return <View {...props} />;
}
