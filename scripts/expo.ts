import {execFileSync} from 'node:child_process';

/** Runs the Expo CLI with telemetry off, and against the live APIs unless `env` says otherwise. */
export const runExpo = (args: string[], env: Record<string, string> = {}): void => {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_STAND_IN_URL: '', ...env},
  });
};

/** A production build, which needs no network. */
export const exportApp = (platforms: string[], folder: string, env: Record<string, string> = {}, flags: string[] = []): void =>
  runExpo(['export', ...platforms.flatMap(platform => ['--platform', platform]), '--output-dir', folder, ...flags], {EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', ...env});
