import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';

/** Creates a form that validates against the valibot `schema` on blur and on submit. */
export function useEditorForm(schema, defaultValues) {
  return useForm({ resolver: valibotResolver(schema), defaultValues, mode: 'onBlur' });
}
