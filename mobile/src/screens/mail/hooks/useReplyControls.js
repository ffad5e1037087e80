import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLayout } from '../../../hooks/useLayout';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { ReplyBar, ReplyToolbar } from '../components/reply/ReplyBars';
import { SuggestionRow, SuggestionSheet } from '../components/reply/Suggestions';

/** The Message screen's ways to answer: a `footer` and, on a wide screen, a `toolbar`. */
export function useReplyControls(message) {
  const navigation = useNavigation();
  const { wide } = useLayout();
  const [suggesting, setSuggesting] = useState(false);

  function onAnswer(way) {
    setSuggesting(false);
    navigation.navigate('Compose', { ...way, messageId: message.id });
  }

  const answerBy = (mode) => message && (() => onAnswer({ mode }));
  useShortcuts({ r: answerBy('reply'), a: answerBy('replyAll'), f: answerBy('forward') });
  if (!message) return {};

  const toggle = () => setSuggesting(!suggesting);
  const bar = { onAnswer, onSuggest: message.state === 'received' ? toggle : undefined };
  const cards = { onAnswer, messageId: message.id };

  if (wide)
    return {
      toolbar: <ReplyToolbar suggesting={suggesting} {...bar} />,
      footer: suggesting && <SuggestionRow {...cards} />,
    };
  return {
    footer: (
      <>
        <ReplyBar {...bar} />
        {suggesting && <SuggestionSheet onClose={toggle} {...cards} />}
      </>
    ),
  };
}
