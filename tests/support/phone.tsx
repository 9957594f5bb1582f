import {timeoutManager} from '@tanstack/react-query';
import {act, cleanupAsync, configure, screen, render} from '@testing-library/react-native';
import {range} from 'd3-array';
import {AppState} from 'react-native';

import {dependencies} from 'package.json';
import {StandIn} from 'standIn/server';
import {endingAt, sampleCell, sampleStorage} from 'tests/sampleData';
import {FakeSystem} from 'tests/support/FakeSystem';
import {isSeasonRequest} from 'tests/support/faults';

const FIND_TIMEOUT = 10_001;
configure({asyncUtilTimeout: FIND_TIMEOUT});

export const START = Date.parse('2026-11-23T14:05:00Z');
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

// Loaded once and shared by every launch, so that a restart reloads only the app's own modules.
const SHARED_LIBRARIES = [
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  '@expo/vector-icons/Ionicons',
  ...Object.keys(dependencies).filter(name => /^(react$|react-native(?!-web)|@react-navigation|@shopify|@tanstack|expo$|axios|zod|d3-)/.test(name)),
];
// React Native's exports are getters that require afresh, so each is fixed at its first use.
const reactNative = require('react-native');
Object.entries(Object.getOwnPropertyDescriptors(reactNative)).forEach(([name, {get}]) => {
  let value;
  void (get && Object.defineProperty(reactNative, name, {get: () => (value ??= get())}));
});
// The preset's own screen has text at 200%.
reactNative.Dimensions.set({window: {width: 390, height: 844, scale: 2, fontScale: 1}});
SHARED_LIBRARIES.forEach(name => {
  const library = require(name);
  jest.doMock(name, () => library);
});

let appStateListeners;
const realTimeout = setTimeout;

// A mutation in a killed process never ends, and its timer must not keep Jest alive.
timeoutManager.setTimeoutProvider({setTimeout: (callback, delay) => realTimeout(callback, delay).unref(), clearTimeout, setInterval, clearInterval});

// The preset makes this follow Date.now, which tests set forward and back.
let skipped = 0;
global.performance.now = () => Number(process.hrtime.bigint()) / 1e6 + skipped;

/** One test's phone: the real app, with only its native modules replaced, talking HTTP to the stand-in. */
export const phone = {
  system: null,
  standIn: null,
  /** What the phone's clock is wrong by. */
  clockError: 0,
  elapsed: 0,
  /** Requires one of the app's modules, as the running process has it. */
  module: null,

  /** The demo's storage prefix applies, since the app is pointed at the stand-in. */
  store(samples, settings) {
    this.storeRaw(sampleStorage(samples, settings));
  },

  storeRaw(entries) {
    Object.entries(entries).forEach(([key, text]) => this.system.storage.set(key.replace(/^river\//, 'sample/'), text));
  },

  stored(key) {
    const text = this.system.storage.get(`sample/${key}`);
    return text && JSON.parse(text);
  },

  /** Those for recent days. */
  floodRequests() {
    return this.standIn.requests.filter(url => url.pathname === '/v1/flood' && !isSeasonRequest(url));
  },

  seasonRequests() {
    return this.standIn.requests.filter(isSeasonRequest);
  },

  /** Kills any running process and starts a new one. It has no UI, and only what a test requires is loaded. */
  async boot(replacements = {}) {
    await cleanupAsync();
    appStateListeners = new Set();
    jest.resetModules();
    Object.entries({...this.system.startProcess(), ...replacements}).forEach(([name, module]) => jest.doMock(name, () => module));
    this.module = require;
  },

  async launch({appState = 'active', waitFor = 'Watchline'} = {}) {
    await this.boot();
    AppState.currentState = appState;
    require('index');
    const {App} = require('App');
    render(<App />);
    await screen.findAllByText(waitFor);
    await this.settle();
  },

  /** Waits until no refresh is running and every write has landed. */
  async settle() {
    const {useRefreshProgress} = require('store/refreshProgress');
    do {
      await act(() => new Promise(resolve => setTimeout(resolve, 10)));
    } while (useRefreshProgress.getState().activeRuns > 0);
  },

  async setAppState(state) {
    AppState.currentState = state;
    await act(async () => [...appStateListeners].forEach(listener => listener(state)));
  },

  /** Until the test ends, timers of a second or more run `speed` times faster, and both clocks move on by the time saved. */
  hurry(speed) {
    global.setTimeout = (callback, delay, ...args) => {
      // The testing library's own time-out keeps its length.
      if (!(delay >= 1000) || delay === FIND_TIMEOUT) {
        return realTimeout(callback, delay, ...args);
      }
      const due = performance.now() + delay;
      return realTimeout(
        () => {
          skipped += Math.max(0, due - performance.now());
          callback();
        },
        Math.min(delay, 30_000) / speed,
      );
    };
  },

  /** Holds back the timers whose delay matches. Gives a function that fires them. */
  holdTimers(matches) {
    const held = [];
    global.setTimeout = (callback, delay, ...args) => (matches(delay) ? void held.push(callback) : realTimeout(callback, delay, ...args));
    return () => held.forEach(callback => callback());
  },

  /** Starts the process as the system would for a background run, and calls what the entry file defined as the task. */
  async runTaskFromColdStart() {
    await this.boot();
    require('index');
    return this.runTask();
  },

  runTask() {
    const [name] = this.system.registered.keys();
    return this.system.process.tasks.get(name)();
  },

  /** Turns on background checks as the Settings toggle does. */
  async enableBackgroundChecks() {
    await this.boot();
    await require('background/registration').setBackgroundChecks(true);
  },
};

beforeEach(async () => {
  const startedAt = performance.now();
  Object.assign(phone, {system: new FakeSystem(), standIn: await new StandIn().start(), clockError: 0, elapsed: 0});
  phone.standIn.clock = () => Math.round(START + phone.elapsed + performance.now() - startedAt);
  jest.spyOn(Date, 'now').mockImplementation(() => phone.standIn.clock() + phone.clockError);
  AppState.addEventListener = (_, listener) => {
    const listeners = appStateListeners;
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  // A reply of another size than the stored sample would count as another river.
  range(40).forEach(index => phone.standIn.script(sampleCell(index), endingAt(100)));
  process.env.EXPO_PUBLIC_STAND_IN_URL = phone.standIn.url;
});

afterEach(async () => {
  await cleanupAsync();
  global.setTimeout = realTimeout;
  jest.dontMock('device/notifications');
  phone.system.kill();
  await phone.standIn.stop();
});
