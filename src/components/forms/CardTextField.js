import { useFieldWarning } from '../../hooks/useFieldWarning';
import { TextField } from './TextField';

/** A TextField whose text goes on a card. `findWarning` is described at `useFieldWarning`. */
export function CardTextField({ name, findWarning, ...fieldProps }) {
  const warningMessage = useFieldWarning(name, findWarning);

  return <TextField name={name} getWarning={() => warningMessage} {...fieldProps} />;
}
