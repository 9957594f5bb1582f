/** On a phone, nothing else writes to the app's storage. See the browser's twin. */
export const onWriteElsewhere = (_listener: () => void): void => undefined;
