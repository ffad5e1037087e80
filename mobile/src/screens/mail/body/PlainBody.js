import { historyStart } from '@turna/common/quotedHistory';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { LinkedText } from '../../../components/LinkedText';
import { bodyText } from '../../../strings/mailBody';
import { HistoryToggle } from './HistoryToggle';

// Up to 20,000 characters, ending with a line where there is one.
const PORTION = /[^]{1,20000}(?:\n|$)|[^]{1,20000}/g;

/** A log pasted into a mail would freeze the screen if it were laid out at once. */
function LongText({ text, tone }) {
  const portions = useMemo(() => text.match(PORTION) ?? [], [text]);
  const [count, setCount] = useState(1);
  return (
    <View>
      {portions.slice(0, count).map((portion, index) => (
        <LinkedText key={index} tone={tone} selectable>
          {portion.replace(/\n$/, '')}
        </LinkedText>
      ))}
      {count < portions.length && (
        <Button
          small
          kind="secondary"
          className="mt-3"
          title={bodyText.showMore}
          onPress={() => setCount(count * 2)}
        />
      )}
    </View>
  );
}

function splitAtHistory(text) {
  const lines = text.split(/\r?\n/);
  const start = historyStart(lines);
  if (start < 0) return { fresh: text };
  const earlier = lines.slice(start).map((line) => line.replace(/^> ?/, ''));
  return { fresh: lines.slice(0, start).join('\n').trimEnd(), earlier: earlier.join('\n') };
}

export function PlainBody({ content, history }) {
  const { fresh, earlier } = useMemo(() => splitAtHistory(content.bodyText), [content.bodyText]);
  return (
    <>
      <LongText text={fresh} tone="textSoft" />
      {Boolean(earlier) && <HistoryToggle history={history} />}
      {Boolean(earlier) && history.shown && (
        <View className="border-l-2 border-outline pl-3">
          <LongText text={earlier} tone="textMuted" />
        </View>
      )}
    </>
  );
}
