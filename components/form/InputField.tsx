import {Control, FieldPathByValue, FieldValues, useController} from 'react-hook-form';

import {LabelledInput, LabelledInputProps} from 'components/form/LabelledInput';

interface Props<Typed extends FieldValues, Checked> extends LabelledInputProps {
  control: Control<Typed, unknown, Checked>;
  name: FieldPathByValue<Typed, string>;
}

export const InputField = <Typed extends FieldValues, Checked>({control, name, ...props}: Props<Typed, Checked>) => {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name});
  return <LabelledInput {...props} ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} />;
};
