import { lengthOf } from '@turna/common/chat/rules';
import { chatLimits } from '@turna/common/limits';
import { chatMessageEdit } from '@turna/common/schemas/chat';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { AddressSuggestions } from '../../../components/AddressSuggestions';
import { IconButton } from '../../../components/Button';
import { FieldError, Input } from '../../../components/Field';
import { useServices } from '../../../services/context';
import { useTheme } from '../../../theme/ThemeProvider';
import { useMentionEntry } from '../hooks/useMentionEntry';

function problemWith(text) {
  const issue = chatMessageEdit.safeParse({ text }).error?.issues[0];
  return issue && `${issue.message} (${lengthOf(text)} / ${chatLimits.messageLength})`;
}

/**
 * The growing field with its mentions and its `submit` button, `{ icon, label }`. `end` stands inside
 * the frame. `onSubmit` gets the trimmed text, which is empty only `withFiles`.
 */
export function MessageInput({
  label,
  text,
  withFiles,
  error,
  end,
  submit,
  autoFocus,
  onChange,
  onSubmit,
  onCancel,
}) {
  const { hasMouse } = useServices();
  const { shadows } = useTheme();
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  const mention = useMentionEntry(text, onChange);
  const trimmed = text.trim();
  const problem = error || problemWith(trimmed);
  const ready = !problem && Boolean(trimmed || withFiles);

  function send() {
    if (ready) onSubmit(trimmed);
    input.current.focus();
  }

  function onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (isComposing) return;
    if (mention.takeKey(key)) event.preventDefault();
    else if (key === 'Escape') onCancel?.();
    else if (key === 'Enter' && !shiftKey) {
      event.preventDefault();
      send();
    }
  }

  return (
    <View className="gap-1.5">
      {mention.marked && (
        <AddressSuggestions
          people={mention.suggestions}
          typed={mention.typed}
          marked={mention.marked}
          onPick={mention.pick}
        />
      )}
      <FieldError>{problem}</FieldError>
      <View className="flex-row items-end gap-1.5">
        <View
          className={`flex-1 flex-row items-end rounded-card border bg-surface ${focused ? 'border-accentText' : 'border-border'}`}
          style={focused && { boxShadow: shadows.focus }}
        >
          <Input
            ref={input}
            multiline
            // On a phone this would be the most lines; in a browser it is the fewest.
            rows={Platform.select({ web: 1 })}
            label={label}
            placeholder={label}
            value={text}
            autoFocus={autoFocus}
            aria-invalid={Boolean(problem)}
            className="max-h-36 min-h-11 min-w-0 flex-1 px-3.5 py-3 web:leading-5 web:[field-sizing:content]"
            onChangeText={onChange}
            onSelectionChange={({ nativeEvent }) => mention.setCaret(nativeEvent.selection.end)}
            onKeyPress={hasMouse ? onKeyPress : undefined}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
          />
          {end}
        </View>
        <IconButton
          kind={ready ? 'primary' : 'secondary'}
          className="-mr-0.5 mb-px"
          onPress={send}
          {...submit}
        />
      </View>
    </View>
  );
}
