import type { ComponentProps } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { TextField } from "./TextField";

type Props<Values extends FieldValues> = ComponentProps<typeof TextField> & {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Makes the field required. Whitespace alone counts as empty. */
  requiredMessage?: string;
};

/** A `TextField` with a length counter, bound to a string field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  ...props
}: Props<Values>) {
  const validate = (text: string) => (text.trim() === "" ? requiredMessage : undefined);
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      showCounter
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
