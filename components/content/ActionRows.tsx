import {Children, Fragment, PropsWithChildren, useId} from 'react';

import {Column, Divider, Icon, IconName, Row, Text, Touchable} from 'components/core';
import {CARD_PADDING} from 'theme/layout';

interface Props {
  label: string;
  onPress: () => void;
  /** The present state, shown on the right. */
  value?: string;
  /** Cuts a long value to one line. */
  isPreview?: boolean;
  icon?: IconName;
  disabled?: boolean;
  isDeleting?: boolean;
  role?: 'button' | 'link';
}

export const ActionRow = ({label, onPress, value, isPreview, icon = 'chevron-forward', disabled = false, isDeleting = false, role}: Props) => {
  const valueId = useId();
  return (
    <Touchable role={role} aria-label={label} accessibilityHint={value} aria-describedby={value === undefined ? undefined : valueId} onPress={onPress} disabled={disabled}>
      <Row padX={CARD_PADDING} padY={14} gap={12}>
        <Text color={disabled ? 'outline' : isDeleting ? 'error' : 'text'} style={value === undefined ? {flex: 1} : {flexShrink: 0, maxWidth: '55%'}}>
          {label}
        </Text>
        {value !== undefined && (
          <Text id={valueId} variant="small" color="textSecondary" numberOfLines={isPreview ? 1 : undefined} style={{flex: 1, textAlign: 'right'}}>
            {value}
          </Text>
        )}
        <Icon name={icon} size={18} color={isDeleting ? 'error' : 'outline'} />
      </Row>
    </Touchable>
  );
};

/** A card of rows with a hairline between them. */
export const RowGroup = ({children, role, label}: PropsWithChildren<{role?: 'radiogroup'; label?: string}>) => (
  <Column fill="card" role={role} aria-label={label}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={index}>
        {index > 0 && (
          <Column padX={CARD_PADDING}>
            <Divider />
          </Column>
        )}
        {row}
      </Fragment>
    ))}
  </Column>
);
