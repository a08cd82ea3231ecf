export function watchOtherTabs(listener: (key: string, text: string | null) => void): void {
  window.addEventListener('storage', ({ key, newValue }) => key && listener(key, newValue));
}
