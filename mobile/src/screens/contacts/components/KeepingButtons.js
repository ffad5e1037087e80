import { useNavigation } from '@react-navigation/native';
import { contactLimits } from '@turna/common/limits';
import { contactDetails } from '@turna/common/schemas/contacts';
import { shorten } from '@turna/common/text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useContactWrites } from '../../../api/contacts/hooks';
import { Button, IconButton } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useToast } from '../../../hooks/useToast';
import { personText } from '../../../strings/contacts';

export function AddContactButton({ person: { name, emails } }) {
  const { save } = useContactWrites();
  const toast = useToast();
  // A mail's sender may be no usable address at all.
  const { data: details } = contactDetails.safeParse({
    name: shorten(name, contactLimits.nameLength),
    emails,
  });
  const add = async () => (await save(details)) && toast.show(personText.added);
  return details && <Button icon={UserRoundPlus} title={personText.add} onPress={add} />;
}

export function RemoveContactButton({ contact: { id, name, shared } }) {
  const navigation = useNavigation();
  const { remove } = useContactWrites();
  const toast = useToast();
  const [asking, setAsking] = useState(false);

  async function confirm() {
    navigation.goBack();
    if (await remove(id)) toast.show(personText.removed, { detail: name });
  }

  return (
    <>
      <IconButton icon={Trash2} label={personText.remove} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={personText.removeQuestion(name)}
          text={shared ? personText.removeSharedWarning : personText.removeWarning}
          confirmTitle={personText.confirmRemove}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
