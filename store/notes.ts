import {inWriteQueue} from 'store/storage';
import {put} from 'store/writes';
import {keepBoth} from 'utils/keepBoth';

/** `base` is the text that the edit started from. If the note has changed since, both texts are kept. Gives what is now stored. */
export const saveNote = (id: string, typed: string, base: string): Promise<string> =>
  inWriteQueue(async ({watchpoints, notes}) => {
    const watchpoint = watchpoints.get(id);
    const stored = notes.get(id)?.text ?? '';
    const text = stored === base ? typed : keepBoth(stored, typed);
    if (watchpoint && text !== stored) {
      await put('note', [[watchpoint, {text, updatedAt: Date.now()}]]);
    }
    return text;
  });
