import { colorScheme } from 'nativewind';
import { enableScreens } from 'react-native-screens';

/** In a browser, NativeWind sets its `dark` class for the dark preference only, not for a dark system theme. */
function followSystemTheme(): void {
  const root = document.documentElement;
  const syncDarkClass = (): void => {
    const isDark = colorScheme.get() === 'dark';
    if (root.classList.contains('dark') !== isDark) root.classList.toggle('dark', isDark);
  };
  // NativeWind starts in the light theme, whatever the system's is.
  colorScheme.set('system');
  syncDarkClass();
  new MutationObserver(syncDarkClass).observe(root, { attributeFilter: ['class'] });
  matchMedia('(prefers-color-scheme: dark)').addEventListener('change', syncDarkClass);
}

/** The skeleton's animated gradient passes the native-only prop `collapsable` to the DOM, which React reports. */
function ignoreCollapsableWarning(): void {
  const printError = console.error;
  console.error = (...messageParts: unknown[]) => {
    if (!messageParts.includes('collapsable')) printError(...messageParts);
  };
}

/** A phone's multiline input grows with its text, and a textarea does not. */
function growMultilineInputs(): void {
  const style = Object.assign(document.createElement('style'), { textContent: 'textarea { field-sizing: content }' });
  document.head.append(style);
}

/** Makes libraries behave in a browser as they do on a phone. */
export function configureBrowserPreview(): void {
  followSystemTheme();
  growMultilineInputs();
  ignoreCollapsableWarning();
  // On by default on a phone. Without it, the controls of a hidden tab stay focusable.
  enableScreens();
}
