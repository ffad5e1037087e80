import { Drawer, Segmented } from 'antd';
import { Import } from 'lucide-react';
import { useState } from 'react';
import { queryClient } from '../../../api/hooks.js';
import { useImports } from '../../../api/imports.js';
import { Loaded } from '../../../components/Loaded.jsx';
import { Opener } from '../../../components/Opener.jsx';
import { Person } from '../../../components/Person.jsx';
import { RowButton } from '../../../components/RowButton.jsx';
import { CalendarFile, MboxFiles } from './FileImports.jsx';
import { ImapForm } from './ImapForm.jsx';
import { ImportList } from './ImportList.jsx';

const SOURCES = { 'Eski sunucu': ImapForm, mbox: MboxFiles, Takvim: CalendarFile };

function ImportDrawer({ mailbox, onClose }) {
  const imports = useImports(mailbox.id);
  const [open, setOpen] = useState(true);
  const [source, setSource] = useState('Eski sunucu');
  const Source = SOURCES[source];

  function close() {
    setOpen(false);
    queryClient.invalidateQueries();
  }

  return (
    <Drawer
      title="İçe aktar"
      size={460}
      open={open}
      onClose={close}
      afterOpenChange={(shown) => shown || onClose()}
    >
      <Loaded query={imports}>
        {(jobs) => (
          <div className="flex flex-col gap-4">
            <Person name={mailbox.displayName} email={mailbox.email} />
            <Segmented
              block
              aria-label="Kaynak"
              className="border border-solid border-border"
              options={Object.keys(SOURCES)}
              value={source}
              onChange={setSource}
            />
            <Source mailbox={mailbox} jobs={jobs} />
            <ImportList jobs={jobs} error={imports.error} />
          </div>
        )}
      </Loaded>
    </Drawer>
  );
}

export function ImportMailbox({ mailbox }) {
  return (
    <Opener
      as={RowButton}
      icon={Import}
      label="İçe aktar"
      of={mailbox.displayName}
      opens={(onClose) => <ImportDrawer mailbox={mailbox} onClose={onClose} />}
    />
  );
}
