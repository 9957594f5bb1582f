import {Platform} from 'react-native';

const CACHE = 'file:///app/cache';

/** A phone's files, share sheet and document picker. */
export class FakeFiles {
  disk = new Map();
  /** The text of each file that the user took from the share sheet. */
  shared = [];
  /** While the sheet is open, the app waits for this. */
  sheet = async () => undefined;
  /** The bytes of the file that the user will pick, or null for none. */
  toPick = null;

  inAppFolders() {
    return [...this.disk.keys()].filter(uri => uri.startsWith('file:///app/'));
  }

  modules() {
    const {disk} = this;
    class Entry {
      constructor(...parts) {
        this.uri = parts.map(part => part.uri ?? part).join('/');
      }
      create() {}
      list = () => [...disk.keys()].filter(uri => uri.startsWith(`${this.uri}/`)).map(uri => new Entry(uri));
      write = async text => void disk.set(this.uri, Buffer.from(text));
      bytes = async () => new Uint8Array(disk.get(this.uri));
      delete() {
        const gone = [this, ...this.list()].filter(({uri}) => disk.delete(uri));
        if (gone.length === 0) {
          throw new Error('It does not exist.');
        }
      }
    }
    return {
      'expo-file-system': {File: Entry, Directory: Entry, Paths: {cache: new Entry(CACHE)}},
      'expo-sharing': {
        shareAsync: async uri => {
          await this.sheet();
          const take = () => void this.shared.push(disk.get(uri)?.toString());
          // On Android the chosen app holds only the file's address, and can read it after the sheet has returned.
          return Platform.OS === 'android' ? void setTimeout(take, 20) : take();
        },
      },
      'expo-document-picker': {
        getDocumentAsync: async ({copyToCacheDirectory = true}) => {
          if (!this.toPick) {
            return {canceled: true, assets: null};
          }
          // iOS always copies the file into the app's inbox. Android gives the user's own.
          const places = [Platform.OS === 'ios' ? 'file:///app/tmp/Inbox/picked' : 'content://picked', ...(copyToCacheDirectory ? [`${CACHE}/DocumentPicker/picked`] : [])];
          places.forEach(uri => disk.set(uri, this.toPick));
          return {canceled: false, assets: [{uri: places.at(-1), size: this.toPick.length}]};
        },
      },
    };
  }
}
