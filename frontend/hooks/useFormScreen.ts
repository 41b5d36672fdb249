import type { FormikValues } from 'formik';

import { useAppForm } from './useAppForm';
import { useLeaveGuard } from './useLeaveGuard';

type FormScreenConfig<Values extends FormikValues> = Omit<
  Parameters<typeof useAppForm<Values>>[0],
  'onSubmit'
> & {
  /** Resolves with true if the values were stored. Otherwise the form keeps them. */
  save: (values: Values) => Promise<boolean>;
  /** Whether leaving loses something even before the first edit. */
  hasUnsavedInitialValues?: boolean;
};

/** A form that fills a screen: it closes after a save and asks before input is lost. */
export function useFormScreen<Values extends FormikValues>(config: FormScreenConfig<Values>) {
  const form = useAppForm({
    ...config,
    onSubmit: async (values) => {
      if (await config.save(values)) leaveScreen();
    },
  });
  const leaveScreen = useLeaveGuard(form.hasChanges || config.hasUnsavedInitialValues === true);
  return { form, leaveScreen };
}
