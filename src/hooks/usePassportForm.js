import { useContext, useEffect } from 'react';

import { StoreContext } from '../context/StoreContext';
import { NEW_PASSPORT_FIELDS, passportSchema } from '../domain/schemas/passportSchema';
import { useEditorForm } from './useEditorForm';
import { usePassport } from './useStores';

/** Creates the passport form. Locking unmounts it, so the store keeps its values as a draft. */
export function usePassportForm() {
  const { passportStore } = useContext(StoreContext);
  const form = useEditorForm(passportSchema, usePassport().fields ?? NEW_PASSPORT_FIELDS);
  const { reset, subscribe } = form;

  useEffect(() => {
    const { draft, setDraft } = passportStore.getState();
    if (draft) reset(draft, { keepDefaultValues: true });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => setDraft(values),
    });

    return () => {
      unsubscribe();
      setDraft(null);
    };
  }, [passportStore, reset, subscribe]);

  return form;
}
