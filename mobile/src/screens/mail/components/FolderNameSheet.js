import { zodResolver } from '@hookform/resolvers/zod';
import { folderNameFault } from '@turna/common/folders';
import { folderChange } from '@turna/common/schemas/mail';
import { useForm } from 'react-hook-form';
import { useFolderWrites } from '../../../api/mail/folderHooks';
import { useFolders } from '../../../api/mail/hooks';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { commonText } from '../../../strings/common';
import { folderText } from '../../../strings/mail';

/** Renames `folder` or, without one, makes a folder and hands it to `onCreated`. */
export function FolderNameSheet({ folder, onCreated, onClose }) {
  const { data: folders } = useFolders();
  const { create, rename } = useFolderWrites();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(folderChange),
    defaultValues: { name: folder?.name ?? '' },
  });

  const save = handleSubmit(({ name }) => {
    const message = folderNameFault(folders, { id: folder?.id, name });
    if (message) return setError('name', { message });
    onClose();
    return folder ? rename(folder, name) : onCreated(create(name));
  });

  return (
    <Sheet title={folder ? folderText.rename : folderText.create} onClose={onClose}>
      <FormField
        autoFocus
        control={control}
        name="name"
        label={folderText.name}
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <Button title={commonText.save} onPress={() => save()} />
    </Sheet>
  );
}
