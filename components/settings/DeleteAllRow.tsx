import {reconcileRegistration} from 'background/registration';
import {DeleteRow} from 'components/content/DeleteRow';
import {deleteAllData} from 'store/deletion';

const deleteAndUnregister = () => deleteAllData().then(reconcileRegistration);

export const DeleteAllRow = () => (
  <DeleteRow
    label="Delete all data"
    question="Delete all data?"
    consequence="Every watchpoint, note and marker is removed from this device, and background checks are turned off. This cannot be undone."
    onDelete={deleteAndUnregister}
  />
);
