import {GuardedButton} from 'components/content/Button';
import {Dialog} from 'components/content/Dialog';
import {Notice} from 'components/content/Notice';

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

export const ConfirmDialog = ({title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel, busy, error}: Props) => (
  <Dialog testID="confirm-dialog" title={title} message={message} onCancel={onCancel}>
    {error !== undefined && <Notice isAlert text={error} />}
    <GuardedButton label={cancelLabel} look="outlined" onPress={onCancel} />
    <GuardedButton label={confirmLabel} look="deleting" onPress={onConfirm} busy={busy} />
  </Dialog>
);
