import { useFormik, type FormikValues } from 'formik';

import { showErrorToast } from './errorToast';
import { useExclusiveAction } from './useExclusiveAction';
import { useLocalizer } from './useLocalizer';

type FieldErrors<Values> = { [Field in keyof Values]?: string };

interface AppFormConfig<Values> {
  initialValues: Values;
  /** Returns a translated message for each invalid field. */
  validate: (values: Values) => FieldErrors<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
}

/** Formik with the app's conventions: errors follow each edit, and a double tap submits once. */
export function useAppForm<Values extends FormikValues>(config: AppFormConfig<Values>) {
  const { initialValues, validate, onSubmit } = config;
  const { t } = useLocalizer();
  const formik = useFormik<Values>({
    initialValues,
    // Errors are derived during render, which spares a second render for each keystroke.
    validateOnChange: false,
    onSubmit: async (values) => {
      // The invalid field may be scrolled out of view.
      if (Object.values(validate(values)).some(Boolean))
        showErrorToast(t('common.errors.checkInput'));
      else await onSubmit(values);
    },
  });
  const submission = useExclusiveAction(formik.submitForm);
  const errors = validate(formik.values);

  /** A field that is still empty shows its error only after an attempt to save. */
  function getError(field: keyof Values): string | undefined {
    const isUntouched = formik.values[field] === '' && formik.initialValues[field] === '';
    return isUntouched && formik.submitCount === 0 ? undefined : errors[field];
  }

  function setValue<Field extends keyof Values & string>(field: Field, value: Values[Field]) {
    void formik.setFieldValue(field, value);
  }

  return {
    values: formik.values,
    hasChanges: formik.dirty,
    isSubmitting: submission.isRunning,
    submit: () => void submission.runAction(),
    setValue,
    /** The `value`, `onChange` and `error` props of a field component. */
    bindField: <Field extends keyof Values & string>(field: Field) => ({
      value: formik.values[field],
      onChange: (value: Values[Field]) => setValue(field, value),
      error: getError(field),
    }),
  };
}
