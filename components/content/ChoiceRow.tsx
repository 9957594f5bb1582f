import {Column, Icon, Row, Text, Touchable} from 'components/core';
import {CARD_PADDING} from 'theme/layout';

const ICONS = {radio: {on: 'radio-button-on', off: 'radio-button-off'}, checkbox: {on: 'checkbox', off: 'square-outline'}} as const;

interface Props {
  role: keyof typeof ICONS;
  title: string;
  subtitle: string;
  isChosen: boolean;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

export const ChoiceRow = ({role, title, subtitle, isChosen, onPress, disabled = false, testID}: Props) => (
  <Touchable testID={testID} role={role} aria-checked={isChosen} onPress={onPress} disabled={disabled} fill="card">
    <Row padX={CARD_PADDING} padY={10} gap={12}>
      <Icon name={ICONS[role][isChosen ? 'on' : 'off']} size={24} color={isChosen ? 'accent' : disabled ? 'border' : 'outline'} />
      <Column grow>
        <Text variant="strong" color={disabled ? 'outline' : 'text'}>
          {title}
        </Text>
        <Text variant="small" color={disabled ? 'outline' : 'textSecondary'}>
          {subtitle}
        </Text>
      </Column>
    </Row>
  </Touchable>
);
