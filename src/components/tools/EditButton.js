import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors, getTint } from '../../styles/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

/** Shows its `label`, or only a pencil where the text beside it needs the room. */
export function EditButton(buttonProps) {
  const isNarrow = useIsNarrow();

  if (!isNarrow) return <Button isCompact variant="tonal" {...buttonProps} />;
  return (
    <IconButton
      icon="pencil"
      color={colors.highlight}
      backgroundColor={getTint(colors.accent)}
      {...buttonProps}
    />
  );
}
