/** expo-localization gives null in a browser, which reports its clock only for a format with hours. */
export const uses24HourClock = (): boolean => !new Intl.DateTimeFormat(undefined, {hour: 'numeric'}).resolvedOptions().hour12;
