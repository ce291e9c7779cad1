import type { ReactElement } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>;

/** A TextField bound to react-hook-form, which focuses the first field with an error on submit. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...fieldProps} />
  );
}
