import {ComponentRef, Ref, useId} from 'react';
import {StyleSheet, TextInput, TextInputProps} from 'react-native';

import {Column, Text} from 'components/core';
import {colors} from 'theme/colors';
import {RADIUS, TOUCH_TARGET} from 'theme/layout';
import {MAX_FONT_SCALE, typeScale} from 'theme/typography';

export interface LabelledInputProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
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
export const LabelledInput = ({label, hint, error, ...props}: LabelledInputProps) => {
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
