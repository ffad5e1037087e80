// A Turkish keyboard needs AltGr for signs such as #, so Alt counts as a modifier only with other keys.
const isModified = ({ key, ctrlKey, metaKey, altKey }) =>
  altKey ? !/^\p{P}$/u.test(key) : ctrlKey || metaKey;

// The one shortcut that works while typing.
const isSubmit = ({ key, ctrlKey, metaKey }) => key === 'Enter' && (ctrlKey || metaKey);
const keyOf = (event) => (isSubmit(event) ? 'Control+Enter' : event.key);

const isMeantForOthers = (event) =>
  event.defaultPrevented ||
  event.repeat ||
  (!isSubmit(event) && (isModified(event) || event.target.closest?.('input, textarea'))) ||
  document.querySelector('[aria-modal]');

/** `listener(key)` returns whether it has dealt with the key. With `first` it is asked before the rest. */
export function onShortcut(listener, { first }) {
  const hear = (event) =>
    !isMeantForOthers(event) && listener(keyOf(event)) && event.preventDefault();
  const target = first ? window : document;
  // Captured, since react-native-web's controls keep some keys to themselves.
  target.addEventListener('keydown', hear, true);
  return () => target.removeEventListener('keydown', hear, true);
}
