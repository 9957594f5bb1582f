import {useMutation} from '@tanstack/react-query';

import {ActionRow, RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Column, Text} from 'components/core';
import {restoreFromCopy, saveCopy} from 'store/copies';
import {COPY_HOLDS, COPY_NOT_SAVED, describeCopyProblem, describeRestore} from 'wording/copies';

export const CopyRows = () => {
  const saving = useMutation({mutationFn: saveCopy});
  const {mutate: restore, data: result, isPending: isRestoring} = useMutation({mutationFn: restoreFromCopy});
  return (
    <Column>
      <RowGroup>
        <ActionRow label="Save a copy" icon="download-outline" onPress={saving.mutate} disabled={saving.isPending} />
        <ActionRow label="Restore from a copy" icon="folder-open-outline" onPress={restore} disabled={isRestoring} />
      </RowGroup>
      <Card isTight>
        {saving.isError && <Notice isAlert text={COPY_NOT_SAVED} />}
        {result && ('kind' in result ? <Notice isAlert text={describeCopyProblem(result)} /> : <Notice isAlert icon="checkmark-circle-outline" text={describeRestore(result)} />)}
        <Text variant="small" color="textSecondary">
          {COPY_HOLDS}
        </Text>
      </Card>
    </Column>
  );
};
