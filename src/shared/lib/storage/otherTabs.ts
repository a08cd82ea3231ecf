/** Tells of each write by another copy of the app. A phone runs only one. */
export function watchOtherTabs(_listener: (key: string, text: string | null) => void): void {}
