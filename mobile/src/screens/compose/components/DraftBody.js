import { dayOf } from '@turna/common/days';
import { formatDay, formatTime } from '@turna/common/format';
import { labelOf } from '@turna/common/people';
import { oneLine } from '@turna/common/text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Input } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Labels';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { composeText, toneNames } from '../../../strings/compose';
import { textStyles } from '../../../theme/typography';

function Removable({ label, onRemove, children }) {
  return (
    <View className="flex-row">
      <View className="flex-1 justify-center">{children}</View>
      <Tap
        label={label}
        className="-mr-2 h-11 w-11 items-center justify-center rounded-field"
        onPress={onRemove}
      >
        <Icon as={X} size={14} tone="textMuted" />
      </Tap>
    </View>
  );
}

function Quote({ original: { from, receivedAt, excerpt } }) {
  const { timeZone } = useClock();
  const [open, setOpen] = useState(false);
  const day = formatDay(dayOf(receivedAt, timeZone), 'd MMMM yyyy');
  return (
    <Tap
      accessibilityHint={composeText.quoted}
      aria-expanded={open}
      feedback="row"
      className="min-h-11 justify-center border-l-2 border-border pl-3"
      onPress={() => setOpen(!open)}
    >
      <Text size="caption" tone="textMuted">
        {labelOf(from)}, {day} {formatTime(receivedAt, timeZone)}:
      </Text>
      <Text size="caption" tone="textMuted" lines={open ? undefined : 1}>
        {open ? excerpt : oneLine(excerpt)}
      </Text>
    </Tap>
  );
}

export function DraftBody({ ref, draft, tone, autoFocus, onChange }) {
  return (
    <View className="grow gap-2.5 pt-3">
      {tone in toneNames && (
        <View className="items-start">
          <Tag icon={Sparkles} hue="accent">
            {composeText.reviewDraft(tone)}
          </Tag>
        </View>
      )}
      <Input
        ref={ref}
        label={composeText.body}
        placeholder={composeText.bodyHint}
        multiline
        autoFocus={autoFocus}
        scrollEnabled={false}
        textAlignVertical="top"
        className="min-h-24 p-0 web:[field-sizing:content]"
        style={{ lineHeight: textStyles.body.lineHeight }}
        value={draft.bodyText}
        onChangeText={(text) => onChange('bodyText', text)}
      />
      {Boolean(draft.signature) && (
        <Removable label={composeText.removeSignature} onRemove={() => onChange('signature', '')}>
          <Text size="caption" tone="textMuted">
            {draft.signature}
          </Text>
        </Removable>
      )}
      {draft.original?.quoted && (
        <Removable
          label={composeText.removeQuote}
          onRemove={() => onChange('original.quoted', false)}
        >
          <Quote original={draft.original} />
        </Removable>
      )}
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="min-h-4 grow web:cursor-text"
        onPress={() => ref.current.focus()}
      />
    </View>
  );
}
