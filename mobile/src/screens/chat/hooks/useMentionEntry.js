import { EVERYONE, mentionInProgress, mentionNameOf } from '@turna/common/chat/mentions';
import { nameFilter, nameKey } from '@turna/common/turkish';
import { useState } from 'react';
import { composerText } from '../../../strings/chat';
import { usePane } from './pane';

const MOST_SUGGESTIONS = 4;
const WHOLE_CHANNEL = { name: EVERYONE, email: composerText.everyone };
const STEPS = { ArrowDown: 1, ArrowUp: -1 };

/** Suggests members while an @name is being typed. `takeKey` says whether the list used the key. */
export function useMentionEntry(text, onChange) {
  const { members, people } = usePane();
  const [caret, setCaret] = useState(text.length);
  const [choice, setChoice] = useState({});
  const { steps = 0, dismissed } = choice.text === text ? choice : {};
  const mention = !dismissed && mentionInProgress(text, caret);

  function suggestionsFor({ typed }) {
    const matches = nameFilter(typed);
    const others = members.filter(({ id, disabled }) => id !== people.myId && !disabled);
    return [...others, ...(others.length > 1 ? [WHOLE_CHANNEL] : [])]
      .filter(({ name }) => matches(nameKey(name)) && typed !== `${name} `)
      .slice(0, MOST_SUGGESTIONS);
  }

  const suggestions = mention ? suggestionsFor(mention) : [];
  const marked = suggestions.at(steps % suggestions.length);

  function pick(person) {
    const name = person === WHOLE_CHANNEL ? EVERYONE : mentionNameOf(person, members);
    const head = `${text.slice(0, mention.start)}@${name} `;
    onChange(head + text.slice(caret).replace(/^ /, ''));
    setCaret(head.length);
  }

  function takeKey(key) {
    if (!marked) return false;
    if (key in STEPS) setChoice({ text, steps: steps + STEPS[key] });
    else if (key === 'Escape') setChoice({ text, dismissed: true });
    else if (key === 'Enter' || key === 'Tab') pick(marked);
    else return false;
    return true;
  }

  return { suggestions, typed: mention?.typed, marked, pick, takeKey, setCaret };
}
