import {CopyProblem, MAX_COPY_MEGABYTES, RestoreReport} from 'river/copy';
import {paragraph} from 'wording/display';
import {counted} from 'wording/plural';

export const COPY_HOLDS = 'Your data is in no system backup. A copy is one file with your watchpoints, markers and private notes, so keep it somewhere safe. Restoring only adds.';

export const COPY_NOT_SAVED = 'The copy could not be saved. Check the device’s free space, then try again.';

const CAUSES = {
  too_large: `That file is over ${MAX_COPY_MEGABYTES} MB, too large for a copy.`,
  foreign: 'That file is not a copy from this app.',
  damaged: 'That copy is cut off, or its JSON is damaged.',
  newer: 'That copy was saved by a newer version of the app, so update the app.',
  wrong_encoding: 'That copy has letters in an unknown encoding. Save it again as UTF-8.',
  not_read: 'That file could not be read.',
};

export const describeCopyProblem = (problem: CopyProblem): string => {
  if (problem.kind === 'not_stored') {
    return 'Not all of the copy could be saved on this device. Check its free space, then restore again.';
  }
  return `${problem.kind === 'bad_entry' ? `Watchpoint ${problem.number} in that copy has no valid “${problem.field}”.` : CAUSES[problem.kind]} Nothing was changed.`;
};

export const describeRestore = ({added, alreadyHere, notesJoined, markersAdded}: RestoreReport): string =>
  paragraph(
    added + alreadyHere === 0 ? 'That copy holds no watchpoints.' : `Added ${counted(added, 'watchpoint')}.`,
    alreadyHere > 0 && `${alreadyHere} ${alreadyHere === 1 ? 'was' : 'were'} already here.`,
    notesJoined > 0 && `${counted(notesJoined, 'note')} differed, and both texts are kept.`,
    markersAdded > 0 && `Added ${counted(markersAdded, 'missing marker')}.`,
  );
