import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../../styles/tokens';

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = colors.supportingText, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
