import {ComponentRef, Ref, useId, useImperativeHandle, useRef} from 'react';
import {StyleSheet, TextInput, TextInputProps} from 'react-native';

import {Column, Text} from 'components/core';
import {useBoundedText} from 'hooks/useBoundedText';
import {colors} from 'theme/colors';
import {RADIUS, TOUCH_TARGET} from 'theme/layout';
import {MAX_FONT_SCALE, typeScale} from 'theme/typography';
import {FIELD_SIZE} from 'wording/inputs';

type Input = ComponentRef<typeof TextInput>;

export interface LabelledInputProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<Input>;
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    minHeight: TOUCH_TARGET,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
  },
  // A fixed height keeps the caret and the error above the keyboard; the text scrolls inside it.
  multiline: {height: 200, textAlignVertical: 'top'},
  invalid: {borderColor: colors.error},
});

/** It sets no `maxLength`, which would silently cut pasted text. The error says what is wrong instead. */
export const LabelledInput = ({label, hint, error: ruleError, onChangeText, ref, ...props}: LabelledInputProps) => {
  const input = useRef<Input>(null);
  useImperativeHandle<Input | null, Input | null>(ref, () => input.current, []);
  const {changeText, refusal} = useBoundedText(input, props.value ?? '', onChangeText, props.multiline ? FIELD_SIZE.multiline : FIELD_SIZE.line);
  const error = refusal ?? ruleError;
  const messageId = useId();
  const message = error ?? hint;
  return (
    <Column gap={6}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={message === undefined ? undefined : messageId}
        accessibilityHint={message}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        {...props}
        ref={input}
        onChangeText={changeText}
        style={[styles.input, props.multiline && styles.multiline, error !== undefined && styles.invalid]}
      />
      {message !== undefined && (
        <Text id={messageId} accessibilityLiveRegion={error === undefined ? undefined : 'polite'} variant="small" color={error === undefined ? 'textSecondary' : 'error'}>
          {message}
        </Text>
      )}
    </Column>
  );
};
