import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';

import {FileGateway} from 'device/fileGateway';

// Android's sheet returns when the chosen app's screen closes, and an upload may read the file after that. iOS's waits.
const LINGER_MS = Platform.OS === 'android' ? 60_000 : 0;

let cleanUp: ReturnType<typeof setTimeout> | undefined;

const outbox = () => new Directory(Paths.cache, 'outbox');

// The system may be using an entry of the cache, or may have removed it first.
const discard = (entry: File | Directory): void => {
  try {
    entry.delete();
  } catch {
    return;
  }
};

export const files: FileGateway = {
  async offer(name, json) {
    clearTimeout(cleanUp);
    outbox().create({idempotent: true});
    try {
      const file = new File(outbox(), name);
      await file.write(json);
      await shareAsync(file.uri, {mimeType: 'application/json', UTI: 'public.json'});
    } finally {
      cleanUp = setTimeout(() => discard(outbox()), LINGER_MS);
    }
  },

  async pick(maxBytes) {
    const [asset] = (await getDocumentAsync({copyToCacheDirectory: false})).assets ?? [];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    try {
      return (asset.size ?? file.size) > maxBytes ? 'too_large' : await file.bytes();
    } finally {
      // iOS hands over a copy in the app's own folders. Android hands over the user's file itself.
      if (Platform.OS === 'ios') {
        discard(file);
      }
    }
  },

  discardOffered: () => discard(outbox()),

  emptyCache: () => Paths.cache.list().forEach(discard),
};
