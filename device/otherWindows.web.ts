/** Another tab of the app shares this one's storage. */
export const onWriteElsewhere = (listener: () => void): void => window.addEventListener('storage', listener);
