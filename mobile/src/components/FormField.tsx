import type { ComponentType } from 'react'
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'
import { TextField, type TextFieldProps } from './TextField'

type InputProps = Pick<TextFieldProps, 'label' | 'value' | 'onChange' | 'error'>

type FormFieldProps<Values extends FieldValues, Output, Props> = NoInfer<Omit<Props, 'value' | 'onChange'>> & {
  control: Control<Values, unknown, Output>
  name: Path<Values>
  label: string
  /** Any input whose value is a string. The default is TextField. */
  as?: ComponentType<Props>
}

/** Connects an input to one field of a form: its value, its error, and the focus when it is at fault. */
export function FormField<Values extends FieldValues, Output, Props extends InputProps = TextFieldProps>({
  control,
  name,
  as,
  ...props
}: FormFieldProps<Values, Output, Props>) {
  const Input = (as ?? TextField) as ComponentType<TextFieldProps>
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChange={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...(props as InputProps)}
    />
  )
}
