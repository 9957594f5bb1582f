import {Linking} from 'react-native';

// With no browser or settings page to open, there is nothing that the user could do about it.
const ignore = () => undefined;

export const openLink = (url: string): void => void Linking.openURL(url).catch(ignore);

export const openSystemSettings = (): void => void Linking.openSettings().catch(ignore);
