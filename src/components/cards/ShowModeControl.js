import { cardColors } from '../../styles/tokens';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

/** A Show Mode button. With a boolean `isOn` it is a switch. */
export function ShowModeControl({ isIconOnly, isOn, ...buttonProps }) {
  const switchProps = isOn === undefined ? {} : { role: 'switch', 'aria-checked': isOn };

  if (!isIconOnly)
    return (
      <Button
        isCompact
        variant={isOn ? 'cardSelected' : 'card'}
        {...switchProps}
        {...buttonProps}
      />
    );

  return (
    <IconButton
      color={isOn ? cardColors.background : cardColors.text}
      backgroundColor={isOn ? cardColors.text : cardColors.control}
      {...switchProps}
      {...buttonProps}
    />
  );
}
