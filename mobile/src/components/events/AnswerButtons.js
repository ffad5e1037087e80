import { useState } from 'react';
import { View } from 'react-native';
import { useAnswerEvent } from '../../api/calendar/hooks';
import { useMe } from '../../api/profile/hooks';
import { answerText } from '../../strings/calendar';
import { AccentFill } from '../Gradients';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { RESPONSE_LOOKS } from './looks';
import { ScopeSheet } from './ScopeSheet';

const CHOSEN_FACES = {
  accepted: 'border-accent',
  tentative: 'border-warning bg-warning',
  declined: 'border-danger bg-danger',
};

function AnswerButton({ response, chosen, small, onPress }) {
  const { icon, hue } = RESPONSE_LOOKS[response];
  const chosenTone = response === 'accepted' ? 'onAccent' : 'onStatus';
  return (
    <Tap
      label={answerText.choices[response]}
      aria-current={chosen}
      className={`grow flex-row items-center justify-center gap-1.5 overflow-hidden border px-2 ${small ? 'min-h-11 rounded-field' : 'min-h-[52px] rounded-card'} ${chosen ? CHOSEN_FACES[response] : 'border-border bg-surface'}`}
      onPress={onPress}
    >
      {chosen && response === 'accepted' && <AccentFill />}
      <Icon as={icon} size={small ? 16 : 20} tone={chosen ? chosenTone : hue} />
      <Text
        size={small ? 'secondary' : 'body'}
        weight="semibold"
        tone={chosen ? chosenTone : 'text'}
      >
        {answerText.choices[response]}
      </Text>
    </Tap>
  );
}

/** Katıl, Belki, Katılmayacak. A series' first answer takes one tap; changing it later asks for which. */
export function AnswerButtons({ event, small, onAnswered }) {
  const { id: userId } = useMe();
  const answerEvent = useAnswerEvent();
  const [asking, setAsking] = useState(null);

  function answer(named, response) {
    answerEvent({ ...named, userId, response });
    onAnswered?.(response);
  }

  function choose(response) {
    const { id, occurrence, series } = event;
    if (occurrence && event.response !== 'needsAction') setAsking(response);
    else answer(series?.response === 'needsAction' ? { id } : { id, occurrence }, response);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.keys(answerText.choices).map((response) => (
        <AnswerButton
          key={response}
          response={response}
          small={small}
          chosen={event.response === response}
          onPress={() => choose(response)}
        />
      ))}
      {asking && (
        <ScopeSheet
          title={answerText.which}
          event={event}
          onChoose={(named) => answer(named, asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </View>
  );
}
