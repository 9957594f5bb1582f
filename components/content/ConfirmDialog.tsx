import {Modal, ScrollView} from 'react-native';

import {Button} from 'components/content/Button';
import {Notice} from 'components/content/Notice';
import {Column, Text} from 'components/core';
import {colors} from 'theme/colors';
import {RADIUS} from 'theme/layout';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  busy?: boolean;
  error?: string;
}

/** Drawn by the app, because `Alert` does nothing in a browser. Render it only while it is open. */
export const ConfirmDialog = ({title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel, busy, error}: Props) => (
  <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onCancel}>
    <ScrollView
      style={{backgroundColor: colors.scrim}}
      contentContainerStyle={{flexGrow: 1, justifyContent: 'center', alignItems: 'center', paddingHorizontal: 24, paddingVertical: 64}}>
      <Column testID="confirm-dialog" fill="card" padX={20} padY={20} gap={12} style={{borderRadius: RADIUS, width: '100%', maxWidth: 400}}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text>{message}</Text>
        {error !== undefined && <Notice isAlert text={error} />}
        <Button label={cancelLabel} look="outlined" onPress={onCancel} />
        <Button label={confirmLabel} look="deleting" onPress={onConfirm} busy={busy} />
      </Column>
    </ScrollView>
  </Modal>
);
