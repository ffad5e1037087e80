import { Alert, Button, Checkbox, Drawer, Typography } from 'antd';
import { useState } from 'react';
import { useImportUsers, usePreviewImport } from '../../api/users.js';
import { FileDrop } from '../../components/FileDrop.jsx';
import { Tags } from '../../components/Tag.jsx';
import { ImportRows } from './ImportRows.jsx';

const countNew = ({ items }) => items.filter(({ status }) => status === 'new').length;

// Pasted into a spreadsheet, these become two columns.
const linkTable = ({ items }) =>
  items
    .filter(({ activationUrl }) => activationUrl)
    .map(({ email, activationUrl }) => `${email}\t${activationUrl}`)
    .join('\n');

function Choosing({ preview }) {
  return (
    <>
      <FileDrop
        accept=".xlsx,.csv,.txt,.tsv"
        hint="Excel (.xlsx) ya da CSV. Hesaplar açılmadan önce listeyi göreceksiniz."
        reading={preview}
      />
      <div className="grid grid-cols-[auto_1fr] gap-x-4 gap-y-2 text-[13px] text-textMuted">
        Gerekli sütunlar <Tags most={3} labels={['Ad Soyad', 'E-posta', 'Kurtarma adresi']} />
        İsteğe bağlı <Tags most={3} labels={['Unvan', 'Cep telefonu', 'Grup']} />
      </div>
    </>
  );
}

function Deciding({ preview, adding }) {
  const [mailLinks, setMailLinks] = useState(true);
  const count = countNew(preview.data);
  return (
    <>
      {adding.error && (
        <Alert className="w-full" type="error" showIcon title={adding.error.message} />
      )}
      <Checkbox
        className="!mr-auto"
        checked={mailLinks}
        onChange={(event) => setMailLinks(event.target.checked)}
      >
        Şifre bağlantılarını e-postayla gönder
      </Checkbox>
      <Button disabled={adding.isPending} onClick={preview.reset}>
        Başka dosya
      </Button>
      <Button
        type="primary"
        disabled={count === 0}
        loading={adding.isPending}
        onClick={() => adding.mutate({ file: preview.variables, mailLinks })}
      >
        {count} hesabı aç
      </Button>
    </>
  );
}

export function UserImportDrawer({ onClose }) {
  const preview = usePreviewImport();
  const adding = useImportUsers();
  const result = adding.data ?? preview.data;
  const links = adding.data && linkTable(adding.data);

  const footer = result && (
    <div className="flex flex-wrap items-center justify-end gap-2 py-1">
      {adding.data ? (
        <Button type="primary" onClick={onClose}>
          Bitti
        </Button>
      ) : (
        <Deciding preview={preview} adding={adding} />
      )}
    </div>
  );

  return (
    <Drawer
      open
      title="Kullanıcıları içe aktar"
      size={760}
      mask={{ closable: false }}
      footer={footer}
      onClose={onClose}
    >
      <div className="flex flex-col gap-4">
        {adding.data && (
          <Alert
            type="success"
            showIcon
            title={`${countNew(adding.data)} hesap açıldı. ${
              adding.variables.mailLinks
                ? 'Bağlantılar kurtarma adreslerine gönderiliyor.'
                : 'Bağlantıları kopyalayıp sahiplerine iletin.'
            }`}
          />
        )}
        {links && (
          <Typography.Text copyable={{ text: links }}>Tüm bağlantıları kopyala</Typography.Text>
        )}
        {result ? <ImportRows rows={result.items} /> : <Choosing preview={preview} />}
      </div>
    </Drawer>
  );
}
