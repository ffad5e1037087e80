import { zodResolver } from '@hookform/resolvers/zod';
import { email } from '@turna/common/schemas/fields';
import { senderRule } from '@turna/common/schemas/mail';
import { useController, useForm } from 'react-hook-form';
import { useSetSenderRule } from '../../../api/mail/senderRules';
import { Button } from '../../../components/Button';
import { CardList, CardRow } from '../../../components/Card';
import { FormField } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { CheckMark } from '../../../components/Toggles';
import { commonText } from '../../../strings/common';
import { senderRuleText } from '../../../strings/mail';

const typedRule = senderRule.extend({ email });

export function SenderRuleSheet({ edited, onClose }) {
  const setSenderRule = useSetSenderRule();
  const isNew = !edited.email;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(isNew ? typedRule : senderRule),
    defaultValues: edited,
  });
  const { field } = useController({ control, name: 'rule' });
  const save = async (change) => (await setSenderRule(change)) && onClose();

  return (
    <Sheet
      title={isNew ? senderRuleText.add : senderRuleText.edit}
      subtitle={edited.email}
      onClose={onClose}
    >
      {isNew && (
        <FormField
          autoFocus
          control={control}
          name="email"
          label={senderRuleText.address}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <CardList>
        {Object.entries(senderRuleText.rules).map(([rule, title]) => (
          <CardRow
            key={rule}
            role="radio"
            aria-checked={rule === field.value}
            title={title}
            end={<CheckMark checked={rule === field.value} />}
            onPress={() => field.onChange(rule)}
          />
        ))}
      </CardList>
      <Button title={commonText.save} onPress={handleSubmit(save)} />
      {!isNew && (
        <Button
          kind="danger"
          title={senderRuleText.remove}
          onPress={() => save({ ...edited, rule: null })}
        />
      )}
    </Sheet>
  );
}
