import {Platform} from 'react-native';

import {FakeFiles} from 'tests/support/FakeFiles';

const IMPORTANCE = {NONE: 2, DEFAULT: 5};

const forever = () => new Promise(() => undefined);

/** The native side of a phone: what outlives the app's process, and the modules through which the app reaches it. */
export class FakeSystem {
  storage = new Map();
  /** The key of every single write or removal, in order. */
  writes = [];
  failReads = false;
  failWrite = _key => false;
  /** The process dies once this many more writes have landed. */
  writesUntilKill = Infinity;
  /** Reads wait for this. */
  readGate = Promise.resolve();

  files = new FakeFiles();
  uses24HourClock = true;

  isConnected = true;
  netInfoCalls = [];

  permission = 'undetermined';
  answerToPrompt = 'granted';
  prompts = 0;
  failNotify = false;
  /** Android's channels, each with its importance. */
  channels = new Map();
  /** Every notification that was sent, and those still in the tray, by id. */
  sent = [];
  tray = new Map();
  lastTap = null;

  isRestricted = false;
  ignoresRegistration = false;
  registered = new Map();

  process = null;

  /** A dead process's calls never return, as after a real kill. */
  startProcess() {
    this.kill();
    let announceDeath;
    const process = {isAlive: true, tasks: new Map(), tapListeners: new Set(), connectionListeners: new Set(), died: new Promise(resolve => (announceDeath = resolve))};
    process.kill = () => {
      process.isAlive = false;
      announceDeath();
    };
    this.process = process;
    const guard = calls =>
      Object.fromEntries(
        Object.entries(calls).map(([name, call]) => [
          name,
          async (...args) => {
            const result = process.isAlive && (await call(...args));
            return process.isAlive ? result : forever();
          },
        ]),
      );
    return {
      '@react-native-async-storage/async-storage': guard(this.storageCalls(process)),
      '@react-native-community/netinfo': {
        configure: options => this.netInfoCalls.push(options),
        addEventListener: listener => (process.connectionListeners.add(listener), listener({isConnected: this.isConnected}), () => process.connectionListeners.delete(listener)),
        refresh: async () => (this.netInfoCalls.push('refresh'), {isConnected: this.isConnected}),
      },
      ...this.files.modules(),
      'expo-localization': {getCalendars: () => [{uses24hourClock: this.uses24HourClock}]},
      'expo-notifications': {
        ...guard(this.notificationCalls()),
        AndroidImportance: IMPORTANCE,
        setNotificationHandler: handler => (process.notificationHandler = handler),
        getLastNotificationResponse: () => this.lastTap,
        clearLastNotificationResponse: () => (this.lastTap = null),
        addNotificationResponseReceivedListener: listener => (process.tapListeners.add(listener), {remove: () => process.tapListeners.delete(listener)}),
      },
      'expo-task-manager': {
        ...guard({isTaskRegisteredAsync: name => this.registered.has(name)}),
        defineTask: (name, task) => process.tasks.set(name, task),
      },
      'expo-background-task': {
        ...guard({
          getStatusAsync: () => (this.isRestricted ? 1 : 2),
          registerTaskAsync: (name, options) => void (this.ignoresRegistration || this.registered.set(name, options)),
          unregisterTaskAsync: name => void this.registered.delete(name),
        }),
        BackgroundTaskStatus: {Restricted: 1, Available: 2},
        BackgroundTaskResult: {Success: 1, Failed: 2},
      },
    };
  }

  kill() {
    this.process?.kill();
    this.writesUntilKill = Infinity;
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.process?.connectionListeners.forEach(listener => listener({isConnected}));
  }

  /** As the user can on Android, while the app's own permission stays granted. */
  blockChannel(id) {
    this.channels.set(id, IMPORTANCE.NONE);
  }

  tapNotification(identifier) {
    this.lastTap = {notification: {request: {identifier}}};
    this.process?.tapListeners.forEach(listener => listener(this.lastTap));
  }

  storageCalls(process) {
    const read = async get => {
      await this.readGate;
      if (this.failReads) {
        throw new Error('The device is locked.');
      }
      return get();
    };
    const write = (key, text) => {
      if (!process.isAlive) {
        return;
      }
      if (this.failWrite(key)) {
        throw new Error('The disk is full.');
      }
      this.writes.push(key);
      void (text === undefined ? this.storage.delete(key) : this.storage.set(key, text));
      if (--this.writesUntilKill <= 0) {
        process.kill();
      }
    };
    return {
      getAllKeys: () => read(() => [...this.storage.keys()].sort()),
      getItem: key => read(() => this.storage.get(key) ?? null),
      multiGet: keys => read(() => keys.map(key => [key, this.storage.get(key) ?? null])),
      setItem: write,
      removeItem: key => write(key),
      // Not atomic, as on iOS.
      multiSet: entries => entries.forEach(([key, text]) => write(key, text)),
      multiRemove: keys => keys.forEach(key => write(key)),
    };
  }

  notificationCalls() {
    const isAndroid = Platform.OS === 'android';
    return {
      // An app cannot raise the importance of a channel that exists.
      setNotificationChannelAsync: (id, {importance}) => void (isAndroid && !this.channels.has(id) && this.channels.set(id, importance)),
      getNotificationChannelAsync: id => (isAndroid && this.channels.has(id) ? {id, importance: this.channels.get(id)} : null),
      getPermissionsAsync: () => ({status: this.permission}),
      requestPermissionsAsync: () => {
        this.prompts += 1;
        if (this.permission === 'undetermined' && (!isAndroid || this.channels.size > 0)) {
          this.permission = this.answerToPrompt;
        }
        return {status: this.permission};
      },
      // As on a phone, this resolves whether or not anything was shown.
      scheduleNotificationAsync: ({identifier, content, trigger}) => {
        if (this.failNotify) {
          throw new Error('Could not schedule.');
        }
        if (this.permission === 'granted' && (!isAndroid || this.channels.get(trigger.channelId) > IMPORTANCE.NONE)) {
          this.sent.push(content);
          this.tray.set(identifier, content);
        }
      },
      dismissNotificationAsync: identifier => void this.tray.delete(identifier),
      dismissAllNotificationsAsync: () => this.tray.clear(),
    };
  }
}
