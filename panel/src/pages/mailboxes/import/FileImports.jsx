import { Alert, Upload } from 'antd';
import { FileUp, LoaderCircle } from 'lucide-react';
import { useState } from 'react';
import { useImportCalendar, useSendMbox } from '../../../api/imports.js';
import { Skipped, tallyOf } from './Tally.jsx';

function DropZone({ label, hint, busy, onFile, ...props }) {
  function take(file) {
    onFile(file);
    return Upload.LIST_IGNORE;
  }

  return (
    <Upload.Dragger beforeUpload={take} {...props}>
      <div className="flex flex-col items-center gap-1 px-2 py-3">
        <span className="mb-1 text-accentText">
          {busy ? <LoaderCircle size={26} className="animate-spin" /> : <FileUp size={26} />}
        </span>
        <span className="font-semibold">{label}</span>
        <span className="text-[13px] text-textMuted">{hint}</span>
      </div>
    </Upload.Dragger>
  );
}

export function MboxFiles({ mailbox }) {
  const send = useSendMbox(mailbox.id);
  const [problems, setProblems] = useState([]);

  function take(file) {
    setProblems([]);
    send
      .mutateAsync(file)
      .catch(({ message }) => setProblems((others) => [...others, `${file.name}: ${message}`]));
  }

  return (
    <>
      <DropZone
        multiple
        label="mbox dosyalarını seçin ya da buraya bırakın"
        hint="Google Takeout, Thunderbird ve Apple Mail bu biçimi verir. Yükleme bitene kadar sekmeyi kapatmayın."
        busy={send.isPending}
        onFile={take}
      />
      {problems.map((problem) => (
        <Alert key={problem} type="error" showIcon title={problem} />
      ))}
    </>
  );
}

export function CalendarFile({ mailbox }) {
  const { mutate, isPending, error, data } = useImportCalendar(mailbox.id);
  return (
    <>
      <DropZone
        accept=".ics,text/calendar"
        label=".ics dosyasını seçin ya da buraya bırakın"
        hint="Etkinlikler kullanıcının takvimine eklenir. Kimseye davet gitmez."
        busy={isPending}
        onFile={mutate}
      />
      {error && <Alert type="error" showIcon title={error.message} />}
      {data && (
        <>
          <Alert type="success" showIcon title={tallyOf(data, 'etkinlik')} />
          <Skipped
            what="etkinlik"
            lines={data.skipped.map(({ title, cause }) => `${title}: ${cause}`)}
          />
        </>
      )}
    </>
  );
}
