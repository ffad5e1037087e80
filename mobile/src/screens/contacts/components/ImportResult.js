import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Card, CardList, CardRow } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { GroupLabel, Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { importText } from '../../../strings/contacts';

const TONES = { added: 'success', updated: 'accentText', unchanged: 'text', skipped: 'danger' };

const Count = ({ name, count }) => (
  <Card
    accessible
    role="group"
    aria-label={`${importText.counts[name]}: ${count}`}
    className="grow basis-2/5 px-3.5 py-2.5"
  >
    <Text size="title" tone={count > 0 ? TONES[name] : 'textMuted'}>
      {importText.number(count)}
    </Text>
    <Text size="caption" tone="textMuted">
      {importText.counts[name]}
    </Text>
  </Card>
);

const Problem = ({ place, name, value, cause }) => (
  <View className="px-3.5 py-2.5">
    <Text weight="semibold">{[place, name].filter(Boolean).join(' · ')}</Text>
    {Boolean(value) && (
      <Text size="secondary" tone="textSoft" selectable>
        {value}
      </Text>
    )}
    <Text size="caption" tone={value ? 'warning' : 'danger'}>
      {cause}
    </Text>
  </View>
);

function FileProblems({ fileName, error, result }) {
  if (error) {
    return (
      <Card role="alert">
        <CardRow icon={CircleAlert} hue="danger" title={fileName} hint={error} />
      </Card>
    );
  }
  const { problems, problemCount } = result;
  return (
    <View>
      <GroupLabel
        note={problemCount > problems.length && importText.firstOf(problems.length, problemCount)}
      >
        {fileName}
      </GroupLabel>
      <CardList>
        {problems.map((problem, index) => (
          <Problem key={index} {...problem} />
        ))}
      </CardList>
    </View>
  );
}

/** What came of the imported files, together, and what each one left out. */
export function ImportResult({ outcomes }) {
  const results = outcomes.flatMap(({ result }) => result ?? []);
  const total = (name) => results.reduce((sum, result) => sum + result[name], 0);
  const anyTaken = total('added') + total('updated') + total('unchanged') > 0;
  const troubled = outcomes.filter(({ error, result }) => error || result.problemCount > 0);
  return (
    <>
      <View>
        <EmptyState
          icon={anyTaken ? CircleCheck : CircleAlert}
          title={anyTaken ? importText.finished : importText.failed}
        />
        <View className="flex-row flex-wrap gap-2">
          {results.length > 0 &&
            Object.keys(TONES).map((name) => <Count key={name} name={name} count={total(name)} />)}
        </View>
      </View>
      {troubled.length > 0 && (
        <Section title={importText.problems}>
          <View className="gap-3">
            {troubled.map((outcome, index) => (
              <FileProblems key={index} {...outcome} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}
