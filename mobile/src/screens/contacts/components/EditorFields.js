import { contactLimits } from '@turna/common/limits';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useController, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { useContactGroups } from '../../../api/contacts/hooks';
import { IconButton, TextButton } from '../../../components/Button';
import { FormField } from '../../../components/Field';
import { Chip } from '../../../components/Labels';
import { GroupLabel } from '../../../components/Section';
import { commonText } from '../../../strings/common';
import { editorText } from '../../../strings/contacts';

/** One field for each number or address, and a button for one more. */
export function RepeatedField({ control, name, label, addTitle, ...input }) {
  const { fields, append, remove } = useFieldArray({ control, name });
  const labelAt = (index) => (index === 0 ? label : `${label} ${index + 1}`);
  return (
    <View className="gap-3">
      {fields.map(({ id }, index) => (
        <FormField
          key={id}
          control={control}
          name={`${name}.${index}.value`}
          label={labelAt(index)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          end={
            fields.length > 1 && (
              <IconButton
                kind="quiet"
                icon={X}
                label={commonText.remove(labelAt(index))}
                onPress={() => remove(index)}
              />
            )
          }
          {...input}
        />
      ))}
      {fields.length < contactLimits.valuesOfAKind && (
        <TextButton
          title={`+ ${addTitle}`}
          label={addTitle}
          className="-my-3 -ml-2 self-start"
          onPress={() => append({ value: '' })}
        />
      )}
    </View>
  );
}

export function GroupsField({ control }) {
  const groups = useContactGroups();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'groupIds' });
  if (groups.length === 0) return null;
  return (
    <View role="group" aria-label={editorText.groups}>
      <GroupLabel>{editorText.groups}</GroupLabel>
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        {groups.map(({ id, name }) => {
          const chosen = value.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              aria-checked={chosen}
              title={name}
              icon={chosen ? Check : undefined}
              active={chosen}
              onPress={() =>
                onChange(chosen ? value.filter((other) => other !== id) : [...value, id])
              }
            />
          );
        })}
      </View>
    </View>
  );
}
