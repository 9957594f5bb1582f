import {group} from 'd3-array';

import {files} from 'device/files';
import {CopiedWatchpoint, CopyProblem, MAX_COPY_MEGABYTES, RestoreReport} from 'river/copy';
import {isSameCell} from 'river/grid';
import {restartMarker} from 'river/marker';
import {cellOf, locateCell} from 'river/watchpoint';
import {copyFileName, readCopy, writeCopy} from 'store/copyFormat';
import {CACHE_KINDS, recordKey} from 'store/keys';
import {refreshDue} from 'store/refresh';
import {listWatchpoints, StoredData} from 'store/state';
import {inWriteQueue, sweep} from 'store/storage';
import {nextCreatedAt} from 'store/watchpoints';
import {Entry, put, putWatchpoints} from 'store/writes';
import {Watchpoint} from 'types/records';
import {keepBoth} from 'utils/keepBoth';
import {localDay} from 'wording/notation';

export const saveCopy = async (): Promise<void> => {
  const json = await inWriteQueue(data => Promise.resolve(writeCopy(data, Date.now())));
  await files.offer(copyFileName(localDay(Date.now())), json);
};

/** Markers start with no side, so a restore notifies nothing. */
const watchpointFrom = ({isRiverSettled, marker, note: _, ...copied}: CopiedWatchpoint, createdAt: number, compareSlot: number | null): Watchpoint => ({
  ...copied,
  ...locateCell({lat: copied.placeLat, lon: copied.placeLon}, cellOf(copied)),
  cellVersion: 0,
  riverCheck: {state: isRiverSettled ? 'settled' : 'unchecked'},
  createdAt,
  compareSlot,
  marker: marker && restartMarker(marker, null),
});

/** Only adds. A watchpoint is already here if it has the same id or, having been saved again by hand, the same name and cell. */
const planRestore = (copy: CopiedWatchpoint[], data: StoredData) => {
  const byName = group(listWatchpoints(data), ({name}) => name);
  const takenSlots = new Set(listWatchpoints(data).map(({compareSlot}) => compareSlot));
  const firstCreatedAt = nextCreatedAt(data);
  const watchpoints = new Map<string, Watchpoint>();
  const notes = new Map<string, Entry<'note'>>();
  const report: RestoreReport = {added: 0, alreadyHere: 0, notesJoined: 0, markersAdded: 0};
  for (const copied of copy) {
    const existing = watchpoints.get(copied.id) ?? data.watchpoints.get(copied.id) ?? byName.get(copied.name)?.find(other => isSameCell(cellOf(other), cellOf(copied)));
    const watchpoint = existing ?? watchpointFrom(copied, firstCreatedAt + report.added, takenSlots.has(copied.compareSlot) ? null : copied.compareSlot);
    takenSlots.add(watchpoint.compareSlot);
    report[existing ? 'alreadyHere' : 'added'] += 1;
    if (!existing) {
      watchpoints.set(watchpoint.id, watchpoint);
    } else if (!existing.marker && copied.marker) {
      watchpoints.set(existing.id, {...existing, marker: restartMarker(copied.marker, null)});
      report.markersAdded += 1;
    }
    const here = (notes.get(watchpoint.id)?.[1] ?? data.notes.get(watchpoint.id))?.text ?? '';
    const text = keepBoth(here, copied.note);
    if (text !== here) {
      notes.set(watchpoint.id, [watchpoint, {text, updatedAt: Date.now()}]);
      report.notesJoined += Number(existing !== undefined);
    }
  }
  return {watchpoints: [...watchpoints.values()], notes: [...notes.values()], report};
};

const restore = (copy: CopiedWatchpoint[]): Promise<RestoreReport> =>
  inWriteQueue(async data => {
    const {watchpoints, notes, report} = planRestore(copy, data);
    // The caches of a damaged watchpoint may be of another river than its copy.
    const mended = watchpoints.filter(({id}) => data.damaged.some(damage => damage.kind === 'watchpoint' && damage.id === id));
    await sweep(mended.flatMap(watchpoint => CACHE_KINDS.map(kind => recordKey(kind, watchpoint))));
    // Notes go first, so that a kill in between leaves no watchpoint without its note.
    await put('note', notes);
    await putWatchpoints(watchpoints);
    return report;
  });

/** Null if the user picks no file. */
export const restoreFromCopy = async (): Promise<RestoreReport | CopyProblem | null> => {
  const picked = await files.pick(MAX_COPY_MEGABYTES * 1e6).catch(() => 'not_read' as const);
  const copy = typeof picked === 'string' ? {kind: picked} : picked && readCopy(picked);
  if (!Array.isArray(copy)) {
    return copy;
  }
  const result = await restore(copy).catch(() => ({kind: 'not_stored'}) as const);
  void refreshDue();
  return result;
};
