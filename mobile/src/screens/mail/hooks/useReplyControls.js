import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLayout } from '../../../hooks/useLayout';
import { ReplyBar, ReplyToolbar } from '../components/reply/ReplyBars';
import { SuggestionRow, SuggestionSheet } from '../components/reply/Suggestions';

/** The Message screen's ways to answer: a `footer` and, on a wide screen, a `toolbar`. */
export function useReplyControls(message) {
  const navigation = useNavigation();
  const { wide } = useLayout();
  const [suggesting, setSuggesting] = useState(false);
  if (!message) return {};

  function onAnswer(way) {
    setSuggesting(false);
    navigation.navigate('Compose', { ...way, messageId: message.id });
  }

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
