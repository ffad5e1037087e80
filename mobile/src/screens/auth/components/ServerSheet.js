import Server from 'lucide-react-native/icons/server';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { serverText } from '../../../strings/auth';
import { commonText } from '../../../strings/common';
import { useServerForm } from '../hooks/useServerForm';

export function ServerSheet({ onClose }) {
  const { form, submit } = useServerForm(onClose);
  return (
    <Sheet title={serverText.title} subtitle={serverText.hint} onClose={onClose}>
      <FormField
        control={form.control}
        name="address"
        label={serverText.field}
        placeholder={serverText.example}
        icon={Server}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button title={commonText.save} busy={form.formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
