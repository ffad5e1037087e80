import { readAccountList } from '@turna/common/accountList';
import { Alert, Button, Form, Input, Progress } from 'antd';
import { Import } from 'lucide-react';
import { useRef, useState } from 'react';
import { queryClient } from '../../../api/hooks.js';
import { useLastHost } from '../../../api/imports.js';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { Opener } from '../../../components/Opener.jsx';
import { useToast } from '../../../useToast.js';
import { HostFields } from './HostFields.jsx';
import { startListed } from './startListed.js';

const started = (count) => `${count} posta kutusunun aktarımı başladı`;

function Outcomes({ outcomes }) {
  const refused = outcomes.filter(({ refusal }) => refusal);
  const count = outcomes.length - refused.length;
  return (
    <div className="flex flex-col gap-3">
      {count > 0 && <Alert type="success" showIcon title={started(count)} />}
      {refused.map(({ row, refusal }, index) => (
        <div key={index} className="break-words text-[13px]">
          <div className="font-semibold">{row.email ?? `${index + 1}. satır`}</div>
          <div className="text-danger">{refusal.message}</div>
        </div>
      ))}
    </div>
  );
}

function ManyDrawer({ mailboxes, onClose }) {
  const toast = useToast();
  const [form] = Form.useForm();
  const lastHost = useLastHost();
  const [outcomes, setOutcomes] = useState([]);
  const [starting, setStarting] = useState(0);
  const closed = useRef(false);

  async function start({ list, ...host }) {
    const rows = readAccountList(list);
    const left = new Set(rows);
    setOutcomes([]);
    setStarting(rows.length);
    try {
      for await (const outcome of startListed(rows, { host, mailboxes })) {
        if (!outcome.refusal) left.delete(outcome.row);
        setOutcomes((earlier) => [...earlier, outcome]);
        if (closed.current) break;
      }
    } finally {
      setStarting(0);
      form.setFieldValue('list', [...left].map(({ text }) => text).join('\n'));
      queryClient.invalidateQueries();
    }
    if (left.size > 0)
      throw new Error(
        `${left.size} satır başlatılamadı ve listede kaldı. Düzeltip yeniden deneyin.`,
      );
    toast.show(started(rows.length));
  }

  function close() {
    closed.current = true;
    onClose();
  }

  return (
    <FormDrawer
      title="Toplu içe aktar"
      action="Aktarımları başlat"
      saved={null}
      form={form}
      initialValues={lastHost}
      onSave={start}
      onClose={close}
    >
      <HostFields />
      <Form.Item
        name="list"
        label="Adresler ve eski şifreler"
        extra="Excel’den yapıştırın ya da her satıra bir adres ve şifresini yazın. Eski kullanıcı adı adresten farklıysa Excel’de araya bir sütun ekleyin. Şifreler, aktarım bitince silinir."
        rules={[{ required: true, whitespace: true, message: 'En az bir adres ve şifre girin' }]}
      >
        {/* A browser may send what it spell-checks to its maker. */}
        <Input.TextArea
          rows={6}
          wrap="off"
          spellCheck={false}
          autoComplete="off"
          autoCapitalize="none"
          readOnly={starting > 0}
          placeholder="ada@ornek.com.tr;eski şifre"
        />
      </Form.Item>
      {starting > 0 && (
        <Progress aria-label="İlerleme" percent={Math.floor((100 * outcomes.length) / starting)} />
      )}
      <Outcomes outcomes={outcomes} />
    </FormDrawer>
  );
}

export function ImportMany({ mailboxes }) {
  return (
    <Opener
      as={Button}
      icon={<Import size={16} />}
      disabled={!mailboxes}
      opens={(onClose) => <ManyDrawer mailboxes={mailboxes} onClose={onClose} />}
    >
      Toplu içe aktar
    </Opener>
  );
}
