import { zodResolver } from '@hookform/resolvers/zod';
import { formatDay } from '@turna/common/format';
import { sendingLimits } from '@turna/common/limits';
import { outOfOffice } from '@turna/common/schemas/sending';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSetOutOfOffice } from '../../../api/compose/outOfOffice';
import { Button } from '../../../components/Button';
import { CardList, CardRow } from '../../../components/Card';
import { DatePickerSheet } from '../../../components/DatePickerSheet';
import { FieldError, FormField } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { SwitchRow } from '../../../components/Toggles';
import { useClock } from '../../../hooks/useClock';
import { commonText } from '../../../strings/common';
import { outOfOfficeText } from '../../../strings/compose';

/** Stays mounted while its sheet is closed, so that a stray tap beside that loses nothing. */
export function OutOfOfficeForm({ setting, open, onClose }) {
  const { today } = useClock();
  const setOutOfOffice = useSetOutOfOffice();
  const [picking, setPicking] = useState(null);
  const {
    control,
    setValue,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm({ values: setting, resolver: zodResolver(outOfOffice) });
  const values = useWatch({ control });
  if (!open) return null;

  const save = handleSubmit(async (chosen) => (await setOutOfOffice(chosen)) && onClose());
  const shownDay = (field) =>
    values[field] ? formatDay(values[field], 'd MMMM EEEE') : outOfOfficeText.unset[field];

  function chooseDay(day) {
    setValue(picking, day);
    setPicking(null);
  }

  return (
    <Sheet
      title={outOfOfficeText.away}
      subtitle={outOfOfficeText.hint}
      unsaved={isDirty}
      onClose={onClose}
    >
      <CardList>
        <SwitchRow
          title={outOfOfficeText.enabled}
          on={values.enabled}
          onChange={(on) => setValue('enabled', on)}
        />
        {['firstDay', 'lastDay'].map((field) => (
          <CardRow
            key={field}
            title={outOfOfficeText[field]}
            label={`${outOfOfficeText[field]}: ${shownDay(field)}`}
            end={
              <Text size="secondary" tone="accentText">
                {shownDay(field)}
              </Text>
            }
            onPress={() => setPicking(field)}
          />
        ))}
      </CardList>
      <FieldError>{errors.lastDay?.message}</FieldError>
      <FormField
        multiline
        control={control}
        name="text"
        label={outOfOfficeText.text}
        placeholder={outOfOfficeText.example}
        maxLength={sendingLimits.outOfOfficeLength}
      />
      <Button title={commonText.save} onPress={save} />
      {picking && (
        <DatePickerSheet
          title={outOfOfficeText[picking]}
          value={values[picking] ?? undefined}
          earliest={today}
          onChoose={chooseDay}
          onClose={() => setPicking(null)}
        >
          <Button
            kind="secondary"
            title={outOfOfficeText.unset[picking]}
            onPress={() => chooseDay(null)}
          />
        </DatePickerSheet>
      )}
    </Sheet>
  );
}
