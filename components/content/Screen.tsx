import {useNavigation} from '@react-navigation/native';
import {PropsWithChildren, ReactNode, useCallback} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from 'components/content/IconButton';
import {ListFrame} from 'components/content/ListFrame';
import {Column, Divider, Row, Text} from 'components/core';
import {useContentSize} from 'hooks/useContentSize';
import {IS_SAMPLE} from 'network/hosts';
import {colors} from 'theme/colors';
import {CARD_GAP, CARD_PADDING, MAX_CONTENT_WIDTH, TOUCH_TARGET} from 'theme/layout';
import {SAMPLE_DATA} from 'wording/limitations';

interface Props {
  title: string;
  /** A tab has no Back button, and its tab bar already clears the home bar. */
  isTab?: boolean;
  left?: ReactNode;
  right?: ReactNode;
  /** Stays in view under whatever scrolls. */
  footer?: ReactNode;
  /** The child is a list that scrolls by itself. */
  isList?: boolean;
}

const LONG_TITLE = 22;

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  cards: {flexGrow: 1, gap: CARD_GAP, paddingTop: CARD_GAP},
  slot: {width: TOUCH_TARGET, minHeight: TOUCH_TARGET},
});

const BackButton = () => {
  const navigation = useNavigation();
  const goBack = useCallback(() => navigation.goBack(), [navigation]);
  return <IconButton label="Back" icon="arrow-back" onPress={goBack} />;
};

/** The header is drawn here, inside the keyboard-avoiding view, so that no platform needs an offset for it. */
export const Screen = ({title, isTab = false, left = isTab ? null : <BackButton />, right, footer, isList = false, children}: PropsWithChildren<Props>) => {
  const insets = useSafeAreaInsets();
  const {hasLargeText} = useContentSize();
  const paddingBottom = isTab || footer ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Column fill="card" style={{paddingTop: insets.top}}>
        <Row padX={6} padY={4} gap={4} style={styles.column}>
          <Column style={styles.slot}>{left}</Column>
          <Text role="heading" variant={title.length > LONG_TITLE || hasLargeText ? 'heading' : 'title'} centered numberOfLines={2} style={{flex: 1}}>
            {title}
          </Text>
          <Column style={styles.slot}>{right}</Column>
        </Row>
      </Column>
      {IS_SAMPLE && (
        <Column fill="navy" padY={2}>
          <Text variant="captionStrong" color="card" centered>
            {SAMPLE_DATA}
          </Text>
        </Column>
      )}
      {isList ? (
        <Column grow style={[styles.column, {paddingBottom}]}>
          <ListFrame>{children}</ListFrame>
        </Column>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" directionalLockEnabled contentContainerStyle={[styles.column, styles.cards, {paddingBottom}]}>
          {children}
        </ScrollView>
      )}
      {footer && (
        <Column fill="card" style={{paddingBottom: insets.bottom}}>
          <Divider />
          <Column padX={CARD_PADDING} padY={12} gap={10} style={styles.column}>
            {footer}
          </Column>
        </Column>
      )}
    </KeyboardAvoidingView>
  );
};
