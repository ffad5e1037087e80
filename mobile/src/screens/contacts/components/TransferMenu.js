import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { IconButton } from '../../../components/Button';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { useOpenFile } from '../../../hooks/useOpenFile';
import { contactsText } from '../../../strings/contacts';

const IMPORT = {
  value: 'import',
  icon: FileUp,
  title: contactsText.import,
  hint: contactsText.importHint,
};
const EXPORT = {
  value: 'export',
  icon: FileDown,
  title: contactsText.export,
  hint: contactsText.exportHint,
};

export function TransferMenu({ canExport, onImport }) {
  const [open, setOpen] = useState(false);
  const book = useOpenFile('/contacts/export', {
    fileName: contactsText.exportFile,
    mimeType: 'text/vcard',
  });
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={contactsText.transfer}
        disabled={book.opening}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={contactsText.transfer}
          options={canExport ? [IMPORT, EXPORT] : [IMPORT]}
          onChoose={(chosen) => (chosen === IMPORT.value ? onImport() : book.share())}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
