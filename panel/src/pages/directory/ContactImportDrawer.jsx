import { Alert, Drawer } from 'antd';
import { useImportContacts } from '../../api/directory.js';
import { FileDrop } from '../../components/FileDrop.jsx';
import { CardRow, TitledCard } from '../../components/Page.jsx';

const COUNTS = {
  added: 'eklendi',
  updated: 'güncellendi',
  unchanged: 'zaten kayıtlı',
  skipped: 'alınamadı',
};

function ImportResult({ result }) {
  const counts = Object.entries(COUNTS)
    .filter(([name]) => result[name] > 0)
    .map(([name, words]) => `${result[name]} kişi ${words}`);
  return (
    <>
      <Alert showIcon type={result.skipped > 0 ? 'warning' : 'success'} title={counts.join(', ')} />
      {result.problemCount > 0 && (
        <TitledCard title={`Alınamayan ${result.problemCount} bilgi`}>
          {result.problems.map(({ place, name, value, cause }, index) => (
            <CardRow
              key={index}
              title={[place, name, value].filter(Boolean).join(' · ')}
              hint={cause}
            />
          ))}
        </TitledCard>
      )}
    </>
  );
}

export function ContactImportDrawer({ onClose }) {
  const importing = useImportContacts();
  return (
    <Drawer open title="Rehbere aktar" size={520} onClose={onClose}>
      <div className="flex flex-col gap-4">
        <FileDrop
          accept=".vcf,.csv,.txt"
          hint="vCard (.vcf) ya da CSV. Aktarılan kişileri herkes görür."
          reading={importing}
        />
        {importing.data && <ImportResult result={importing.data} />}
      </div>
    </Drawer>
  );
}
