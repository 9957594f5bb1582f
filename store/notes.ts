import AsyncStorage from '@react-native-async-storage/async-storage';

import {encodeRecord, recordKey} from 'store/records';
import {useStore} from 'store/state';
import {inWriteQueue} from 'store/storage';

export const saveNote = (id: string, text: string): Promise<void> =>
  inWriteQueue(async ({watchpoints, notes, damaged}) => {
    if (!watchpoints[id] || text === (notes[id]?.text ?? '')) {
      return;
    }
    const key = recordKey('note', id);
    const unreadable = damaged.find(record => record.kind === 'note' && record.id === id);
    if (unreadable) {
      await AsyncStorage.setItem(recordKey('damaged-note', id), (await AsyncStorage.getItem(key)) ?? '');
    }
    const note = {text, updatedAt: Date.now()};
    await AsyncStorage.setItem(key, encodeRecord(note));
    useStore.setState({notes: {...notes, [id]: note}, damaged: damaged.filter(record => record !== unreadable)});
  });
