import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import flags from '../../data/flags.json';

/** A round flag. `countryCode` is a destination's code, `JP` or `EU`. */
export const Flag = memo(function Flag({ countryCode, size = 24 }) {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden' }}
    >
      <SvgXml xml={flags[countryCode]} width={size} height={size} />
    </View>
  );
});
