import {Control, FieldPathByValue, FieldValues, useController} from 'react-hook-form';

import {Segments} from 'components/content/Segments';
import {Column, Text} from 'components/core';

interface Props<Typed extends FieldValues, Checked> {
  control: Control<Typed, unknown, Checked>;
  name: FieldPathByValue<Typed, string>;
  label: string;
  names: Record<string, string>;
}

export const SegmentsField = <Typed extends FieldValues, Checked>({control, name, label, names}: Props<Typed, Checked>) => {
  const {value, onChange} = useController({control, name}).field;
  return (
    <Column gap={6}>
      <Text variant="label">{label}</Text>
      <Segments<string> label={label} names={names} value={value} onChange={onChange} />
    </Column>
  );
};
