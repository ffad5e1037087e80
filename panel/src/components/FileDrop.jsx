import { Alert, Upload } from 'antd';
import { FileUp, LoaderCircle } from 'lucide-react';

/** Hands a chosen or dropped file to the mutation `reading`, and shows its wait and its refusal. */
export function FileDrop({ accept, hint, reading }) {
  const { isPending, error } = reading;

  async function take(file) {
    // A copy, so that what is sent later is what was read now, even if the file is saved again.
    reading.mutate(new File([await file.arrayBuffer()], file.name));
    return Upload.LIST_IGNORE;
  }

  return (
    <div>
      <Upload.Dragger
        accept={accept}
        showUploadList={false}
        disabled={isPending}
        beforeUpload={take}
      >
        <div className="flex flex-col items-center gap-1.5 px-2 py-6 text-accentText">
          {isPending ? <LoaderCircle size={28} className="animate-spin" /> : <FileUp size={28} />}
          <div className="font-semibold text-text">
            {isPending ? 'Okunuyor…' : 'Dosyayı seçin ya da buraya bırakın'}
          </div>
          <div className="text-[13px] text-textMuted">{hint}</div>
        </div>
      </Upload.Dragger>
      {error && <Alert className="!mt-3" type="error" showIcon title={error.message} />}
    </div>
  );
}
