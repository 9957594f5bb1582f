// The twin of `device/connectivity` that lets the app's clients run under Node. They send what a phone sends.

export const NO_DISK_CACHE = {'Cache-Control': 'no-store'};

export const isOffline = (): Promise<boolean> => Promise.resolve(false);

export const onLeavingFront = () => (): void => undefined;
