import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';

import {ActionRow, RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {DeleteRow} from 'components/content/DeleteRow';
import {Notice} from 'components/content/Notice';
import {useIsCompareFull} from 'hooks/useIsCompareFull';
import {useNotation} from 'hooks/useNotation';
import {useNotifyObstacle} from 'hooks/useNotifyObstacle';
import {useOpen} from 'hooks/useOpen';
import {WatchpointView} from 'hooks/useWatchpoint';
import {useIsPaused} from 'network/gate';
import {deleteWatchpoint} from 'store/deletion';
import {refreshOne} from 'store/refresh';
import {useStore} from 'store/state';
import {setCompared} from 'store/watchpoints';
import {previewOf} from 'utils/text';
import {WAITING_FOR_QUOTA, WRITE_FAILED} from 'wording/failures';
import {summariseMarker} from 'wording/marker';

/** It repeats the result, because the notice at the top of the page is out of sight from here. */
const RefreshRow = ({watchpoint: {id}, reading, lastError}: WatchpointView) => {
  const {mutate, isPending} = useMutation({mutationFn: () => refreshOne(id)});
  const isPaused = useIsPaused();
  const notation = useNotation();
  const fetched = reading && notation.time(reading.fetchedAt);
  const result = lastError ? `Failed${fetched ? ` · last good ${fetched}` : ''}` : fetched ? `Fetched ${fetched}` : undefined;
  return <ActionRow label="Refresh" icon="refresh" value={!isPending ? result : isPaused ? WAITING_FOR_QUOTA : 'Refreshing…'} onPress={mutate} disabled={isPending} />;
};

const CompareRow = ({id, isCompared}: {id: string; isCompared: boolean}) => {
  const isBlocked = useIsCompareFull() && !isCompared;
  const {mutate, isError} = useMutation({mutationFn: () => setCompared(id, !isCompared)});
  return (
    <>
      <ActionRow
        label={isCompared ? 'Remove from compare' : 'Add to compare'}
        icon={isCompared ? 'remove' : 'add'}
        value={isBlocked ? 'Compare already has four' : undefined}
        onPress={mutate}
        disabled={isBlocked}
      />
      {isError && (
        <Card>
          <Notice isAlert text={WRITE_FAILED} />
        </Card>
      )}
    </>
  );
};

const NoteRow = ({id}: {id: string}) => {
  const preview = useStore(({notes, damaged}) => previewOf(notes.get(id)?.text ?? '') || (damaged.some(record => record.id === id) ? 'Could not be read' : 'None'));
  return <ActionRow label="Note" value={preview} isPreview onPress={useOpen('Note', id)} />;
};

const MarkerRow = ({watchpoint: {id, marker}}: Pick<WatchpointView, 'watchpoint'>) => (
  <ActionRow label="Marker" value={summariseMarker(marker, useNotifyObstacle())} onPress={useOpen('Marker', id)} />
);

export const DetailActions = (view: WatchpointView) => {
  const {id, name, compareSlot, riverCheck} = view.watchpoint;
  const remove = useCallback(() => deleteWatchpoint(id), [id]);
  return (
    <>
      <RowGroup>
        <MarkerRow watchpoint={view.watchpoint} />
        <NoteRow id={id} />
        <CompareRow id={id} isCompared={compareSlot !== null} />
      </RowGroup>
      <RowGroup>
        <RefreshRow {...view} />
        <ActionRow label="Share brief" onPress={useOpen('Brief', id)} disabled={!view.reading} />
        <ActionRow label="Edit name" onPress={useOpen('EditName', id)} />
        <ActionRow label="Change river" value={riverCheck.state === 'unchecked' ? 'Rivers nearby not checked yet' : undefined} onPress={useOpen('ChangeRiver', id)} />
        <DeleteRow
          label="Delete"
          question={`Delete “${name}”?`}
          consequence="Its saved data, marker, note and place in Compare go with it. This cannot be undone."
          onDelete={remove}
        />
      </RowGroup>
    </>
  );
};
