import { colors } from '../../styles/tokens';

/** The Chip props of each severity. The icons differ, so colour is not the only cue. */
export const SEVERITY_STYLES = {
  avoid: { icon: 'remove-circle-outline', selectedColor: colors.accent },
  severe: { icon: 'warning', selectedColor: colors.danger },
};
