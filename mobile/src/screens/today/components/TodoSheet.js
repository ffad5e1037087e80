import { addDays } from '@turna/common/days';
import { formatNearDay } from '@turna/common/format';
import { assistantLimits } from '@turna/common/limits';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { DatePickerSheet } from '../../../components/DatePickerSheet';
import { FormField } from '../../../components/Field';
import { Chip } from '../../../components/Labels';
import { GroupLabel } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { commonText } from '../../../strings/common';
import { todoText } from '../../../strings/today';

function DueDateField({ control, today }) {
  const { value, onChange } = useController({ control, name: 'dueDate' }).field;
  const [picking, setPicking] = useState(false);
  const shortcuts = [null, today, addDays(today, 1)];
  const isPicked = !shortcuts.includes(value);

  return (
    <View>
      <GroupLabel>{todoText.dueDate}</GroupLabel>
      <View
        role="radiogroup"
        aria-label={todoText.dueDate}
        className="flex-row flex-wrap gap-x-2 gap-y-3 py-1"
      >
        {shortcuts.map((day) => (
          <Chip
            key={day ?? 'none'}
            role="radio"
            aria-checked={day === value}
            active={day === value}
            title={day ? formatNearDay(day, today) : todoText.noDate}
            onPress={() => onChange(day)}
          />
        ))}
        <Chip
          role="radio"
          aria-checked={isPicked}
          active={isPicked}
          icon={CalendarDays}
          title={isPicked ? formatNearDay(value, today) : todoText.pickDate}
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && (
        <DatePickerSheet
          title={todoText.dueDate}
          value={value}
          onChoose={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

export function TodoSheet({ editor: { form, isNew, close, save, remove }, today }) {
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  return (
    <Sheet title={isNew ? todoText.add : todoText.edit} onClose={close}>
      <FormField
        control={control}
        name="text"
        label={todoText.text}
        maxLength={assistantLimits.todoLength}
        autoFocus={isNew}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <DueDateField control={control} today={today} />
      <FormField
        control={control}
        name="people"
        label={todoText.people}
        note={todoText.peopleNote}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Button title={commonText.save} busy={isSubmitting} className="mt-1" onPress={save} />
      {!isNew && <Button kind="danger" title={todoText.dismiss} onPress={remove} />}
    </Sheet>
  );
}
