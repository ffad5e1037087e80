import { useNavigation } from '@react-navigation/native';
import { formatListTime } from '@turna/common/format';
import { labelOf } from '@turna/common/people';
import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Tap } from '../../../components/Tap';
import { Span, Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { mailText } from '../../../strings/mail';
import { summaryText } from '../../../strings/today';

/** A tap opens the mail that the line speaks of, or lists them if there are several. */
export function SummaryLine({ text, lead, sources }) {
  const navigation = useNavigation();
  const clock = useClock();
  const [choosing, setChoosing] = useState(false);
  const open = (id) => navigation.navigate('Message', { id });

  const words = (
    <View className="flex-row gap-2.5 py-1">
      <View className="ml-0.5 mt-[7px] h-1.5 w-1.5 rotate-45 bg-accentText" />
      <Text size="secondary" tone="textSoft" className="flex-1">
        <Span weight="semibold" tone="text">
          {lead}
        </Span>
        {text.slice(lead.length)}
      </Text>
    </View>
  );
  if (sources.length === 0) return words;

  return (
    <>
      <Tap
        role="link"
        className="min-h-11 justify-center rounded-thumb"
        onPress={() => (sources.length > 1 ? setChoosing(true) : open(sources[0].id))}
      >
        {words}
      </Tap>
      {choosing && (
        <ChoiceSheet
          title={summaryText.sources}
          options={sources.map(({ id, from, subject, receivedAt }) => ({
            value: id,
            title: subject || mailText.noSubject,
            hint: `${labelOf(from)} · ${formatListTime(receivedAt, clock)}`,
          }))}
          onChoose={open}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
