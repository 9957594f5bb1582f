import {ConfirmDialog} from 'components/content/ConfirmDialog';
import {LeaveGuard} from 'hooks/useLeaveGuard';

export const DiscardDialog = ({guard, message = 'Your changes have not been saved.'}: {guard: LeaveGuard; message?: string}) =>
  guard.isConfirming && (
    <ConfirmDialog title="Discard changes?" message={message} confirmLabel="Discard" cancelLabel="Keep editing" onConfirm={guard.discard} onCancel={guard.stay} />
  );
