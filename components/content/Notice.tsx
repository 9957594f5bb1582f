import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

import {Column, Icon, IconName, Row, Text, Touchable} from 'components/core';
import {RADIUS} from 'theme/layout';

interface Props {
  text: string;
  icon?: IconName;
  /** Something just went wrong, so a screen reader says it at once. */
  isAlert?: boolean;
  actionLabel?: string;
  onAction?: () => void;
}

export const Notice = ({text, isAlert = false, icon = isAlert ? 'alert-circle-outline' : 'information-circle-outline', actionLabel, onAction}: Props) => {
  useEffect(() => {
    // iOS has no live regions.
    if (isAlert && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isAlert, text]);

  return (
    <Row fill="tint" padX={12} gap={10} align="flex-start" style={{borderRadius: RADIUS}}>
      <Column padY={10}>
        <Icon name={icon} color="accentPressed" />
      </Column>
      <Column grow align="flex-start">
        <Text
          role={isAlert ? 'alert' : undefined}
          accessibilityLiveRegion={isAlert ? 'polite' : undefined}
          variant="small"
          style={{paddingTop: 10, paddingBottom: onAction ? 0 : 10}}>
          {text}
        </Text>
        {onAction && (
          <Touchable onPress={onAction} pressedFill="range">
            <Text variant="smallStrong" color="accentPressed">
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
};
