import { isEmail, parseAddresses, withoutRepeats } from '@turna/common/addresses';
import { useState } from 'react';
import { useAddressSuggestions } from '../api/directory/suggestions';

function isFinished(text) {
  const addresses = parseAddresses(text);
  const insideQuotes = text.split('"').length % 2 === 0;
  if (insideQuotes) return false;
  if (addresses.length > 1 || /[,;]$/.test(text)) return true;
  return /[\s>]$/.test(text) && addresses.every(({ email }) => isEmail(email));
}

/** How typing, pasting and keys turn into an AddressField's list. */
export function useAddressEntry(value, onChange) {
  const [text, setText] = useState('');
  const [step, setStep] = useState(0);
  // A draft can reopen with an address that was being typed when it was saved.
  const chosen = value.filter(({ typing }) => !typing || !text);
  const suggestions = useAddressSuggestions(text, chosen);
  // A whole address means itself, although a longer one may start with it.
  const marked =
    isEmail(text) && step === 0
      ? suggestions.find(({ email }) => email === text.toLowerCase())
      : suggestions.at(step % suggestions.length);

  function change(people, typed = '') {
    setText(typed);
    setStep(0);
    const unfinished = parseAddresses(typed).map((address) => ({ ...address, typing: true }));
    onChange(withoutRepeats([...people.map(({ typing, ...person }) => person), ...unfinished]));
  }

  const add = (people) => change([...chosen, ...people]);
  const without = (person) => chosen.filter((other) => other !== person);

  function pressKey({ nativeEvent: { key } }) {
    if (key === 'ArrowDown') setStep(step + 1);
    if (key === 'ArrowUp') setStep(step - 1);
    if (key === 'Tab' && marked) add([marked]);
    if (key === 'Backspace' && !text && chosen.length > 0) change(chosen.slice(0, -1));
  }

  return {
    text,
    chosen,
    suggestions,
    marked,
    pressKey,
    pick: (person) => add([person]),
    type: (typed) => (isFinished(typed) ? add(parseAddresses(typed)) : change(chosen, typed)),
    submit: () => text && add(marked ? [marked] : parseAddresses(text)),
    leave: () => text && add(parseAddresses(text)),
    remove: (person) => change(without(person), text),
  };
}
