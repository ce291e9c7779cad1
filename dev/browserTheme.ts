import { colorScheme } from 'nativewind';

/** In a browser, NativeWind sets its `dark` class for the dark preference only, not for a dark system theme. */
export function followSystemTheme(): void {
  const root = document.documentElement;
  const syncDarkClass = (): void => {
    const isDark = colorScheme.get() === 'dark';
    if (root.classList.contains('dark') !== isDark) root.classList.toggle('dark', isDark);
  };
  syncDarkClass();
  new MutationObserver(syncDarkClass).observe(root, { attributeFilter: ['class'] });
  matchMedia('(prefers-color-scheme: dark)').addEventListener('change', syncDarkClass);
}
