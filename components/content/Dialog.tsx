import {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Overlay} from 'components/content/Overlay';
import {Column, Text} from 'components/core';
import {useContentSize} from 'hooks/useContentSize';
import {colors} from 'theme/colors';
import {RADIUS} from 'theme/layout';

interface Props {
  testID: string;
  title: string;
  message: string;
  onCancel: () => void;
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  centred: {flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: 16},
  box: {borderRadius: RADIUS, width: '100%', maxWidth: 400},
});

/** Drawn by the app, because `Alert` does nothing in a browser. Render it only while it is open, with `GuardedButton`s as its children. */
export const Dialog = ({testID, title, message, onCancel, children}: PropsWithChildren<Props>) => {
  const {hasLargeText} = useContentSize();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay label={title} onRequestClose={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrim} contentContainerStyle={styles.centred}>
        <Column testID={testID} fill="card" padX={20} padY={20} gap={12} style={[styles.box, {marginTop: top, marginBottom: bottom}]}>
          <Text role="heading" variant={hasLargeText ? 'heading' : 'title'}>
            {title}
          </Text>
          <Text variant={hasLargeText ? 'small' : 'body'}>{message}</Text>
          {children}
        </Column>
      </ScrollView>
    </Overlay>
  );
};
