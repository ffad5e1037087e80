// A Turkish keyboard needs AltGr for signs such as #, so Alt counts as a modifier only with other keys.
const isModified = ({ key, ctrlKey, metaKey, altKey }) =>
  altKey ? !/^\p{P}$/u.test(key) : ctrlKey || metaKey;

const isMeantForOthers = (event) =>
  event.defaultPrevented ||
  event.repeat ||
  isModified(event) ||
  event.target.closest?.('input, textarea') ||
  document.querySelector('[aria-modal]');

/** `listener(key)` returns whether it has dealt with the key. With `first` it is asked before the rest. */
export function onShortcut(listener, { first }) {
  const hear = (event) => !isMeantForOthers(event) && listener(event.key) && event.preventDefault();
  const target = first ? window : document;
  // Captured, since react-native-web's controls keep some keys to themselves.
  target.addEventListener('keydown', hear, true);
  return () => target.removeEventListener('keydown', hear, true);
}
