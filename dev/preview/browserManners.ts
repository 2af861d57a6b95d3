import { enableScreens } from 'react-native-screens';

/** What a tablet does by itself, and a browser has to be told. */
export function teachBrowserManners(): void {
  // Takes the tabs that are not showing out of the keyboard's reach.
  enableScreens();

  // In a browser a dialog needs a name, and the action sheet library has no prop for one.
  new MutationObserver(() => {
    for (const sheet of document.querySelectorAll('[aria-modal]:not([aria-label])')) {
      sheet.ariaLabel = sheet.querySelector('[role=heading]')?.textContent ?? null;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
