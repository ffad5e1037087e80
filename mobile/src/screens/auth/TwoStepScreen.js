import { formatCountdown } from '@turna/common/format';
import { signInLimits } from '@turna/common/limits';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, TextButton } from '../../components/Button';
import { Halo } from '../../components/EmptyState';
import { FieldError } from '../../components/Field';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Footnote } from '../../components/Labels';
import { FormScroll, Screen } from '../../components/Screen';
import { Span, Text } from '../../components/Text';
import { twoStepText } from '../../strings/auth';
import { CodeBoxes } from './components/CodeBoxes';
import { useTwoStep } from './hooks/useTwoStep';

const isComplete = (code) => code.length === signInLimits.codeDigits;

function LockCard({ seconds }) {
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-dangerSoft p-3.5">
      <Icon as={LockKeyhole} size={24} tone="danger" />
      <View className="flex-1">
        <Text role="alert" weight="semibold" tone="danger">
          {twoStepText.locked}
        </Text>
        <Text role="timer" size="secondary" tone="textSoft">
          {twoStepText.lockedFor(formatCountdown(seconds))}
        </Text>
      </View>
    </View>
  );
}

function CodeForm({ step: { wrongCodes, error, locked, busy, verify } }) {
  const [code, setCode] = useState('');

  function onChange(typed) {
    setCode(typed);
    if (isComplete(typed)) verify(typed);
  }

  return (
    <>
      <View>
        <CodeBoxes
          shakes={wrongCodes > 0}
          invalid={Boolean(error)}
          disabled={locked}
          onChange={onChange}
        />
        <FieldError>{error}</FieldError>
      </View>
      <Button
        title={twoStepText.submit}
        busy={busy && isComplete(code)}
        disabled={locked || !isComplete(code)}
        onPress={() => verify(code)}
      />
    </>
  );
}

export function TwoStepScreen() {
  const step = useTwoStep();
  const { challenge, locked, resendSeconds } = step;

  return (
    <Screen glow header={<Header />}>
      <FormScroll>
        <View className="w-full max-w-[420px] gap-5 self-center">
          <View className="mb-2 items-center gap-2">
            <Halo icon={ShieldCheck} size={76} />
            <Text role="heading" size="display" className="text-center">
              {twoStepText.title}
            </Text>
            {challenge?.method && !locked && (
              <Text tone="textSoft" className="max-w-xs text-center">
                {twoStepText.source[challenge.method](challenge.sentTo)}{' '}
                <Span weight="semibold" tone="text">
                  {twoStepText.code}
                </Span>{' '}
                {twoStepText.enter}
              </Text>
            )}
          </View>
          {locked && <LockCard seconds={step.lockSeconds} />}
          {/* A refused code gives fresh, empty boxes. */}
          <CodeForm key={step.wrongCodes} step={step} />
          <Footnote icon={LockKeyhole}>{twoStepText.lockRule}</Footnote>
          {challenge?.sentTo && !locked && (
            <TextButton
              title={
                resendSeconds > 0
                  ? twoStepText.resendIn(formatCountdown(resendSeconds))
                  : twoStepText.resend
              }
              disabled={resendSeconds > 0 || step.busy}
              className="-mt-3 self-center"
              onPress={step.resend}
            />
          )}
        </View>
      </FormScroll>
    </Screen>
  );
}
