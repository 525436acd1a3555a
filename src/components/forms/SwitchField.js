import { useFormField } from '../../hooks/useFormField';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';
import { FieldFrame } from './FieldFrame';

export function SwitchField({ name, label, hint, icon }) {
  const { value, frameRef, commitValue } = useFormField({ name, label });

  return (
    <FieldFrame ref={frameRef}>
      <ListGroup>
        <SwitchRow icon={icon} title={label} subtitle={hint} value={value} onChange={commitValue} />
      </ListGroup>
    </FieldFrame>
  );
}
