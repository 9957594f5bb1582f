import {getDocumentAsync} from 'expo-document-picker';

import {FileGateway} from 'device/fileGateway';

/** A browser downloads the file, and has no cache of the app's own. */
export const files: FileGateway = {
  offer(name, json) {
    const href = URL.createObjectURL(new Blob([json], {type: 'application/json'}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },

  async pick(maxBytes) {
    const file = (await getDocumentAsync({base64: false})).assets?.[0]?.file;
    return !file ? null : file.size > maxBytes ? 'too_large' : new Uint8Array(await file.arrayBuffer());
  },

  discardOffered: () => undefined,
  emptyCache: () => undefined,
};
