import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';

/**
 * Creates a form that validates against the valibot `schema` on blur and on submit. After a field's
 * first blur it also validates on change, so an error clears as soon as it is corrected.
 */
export function useEditorForm(schema, defaultValues) {
  return useForm({ resolver: valibotResolver(schema), defaultValues, mode: 'onTouched' });
}
