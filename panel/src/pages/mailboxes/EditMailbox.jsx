import { mailboxChange } from '@turna/common/schemas/mailboxes';
import { ownAddress } from '@turna/common/schemas/users';
import { Button, Form, InputNumber, Radio } from 'antd';
import { Pencil, Plus, X } from 'lucide-react';
import { useChangeMailbox } from '../../api/mailboxes.js';
import { AddressInput } from '../../components/AddressInput.jsx';
import { FormDrawer } from '../../components/FormDrawer.jsx';
import { Opener } from '../../components/Opener.jsx';
import { RowButton } from '../../components/RowButton.jsx';
import { ColleagueSelect } from '../../components/selects.jsx';
import { optionalRuleOf, ruleOf } from '../../forms.js';

const GIGABYTE = 1024 ** 3;

const toBytes = (gigabytes) => Math.round(gigabytes * GIGABYTE);

const LEAVER_OPTIONS = [
  { value: 'kept', label: 'Bu kutuda biriksin' },
  { value: 'redirected', label: 'Bir çalışana yönlendirilsin' },
  { value: 'refused', label: 'Gönderene geri çevrilsin' },
];

function AliasFields() {
  return (
    <Form.List name="aliases">
      {(fields, { add, remove }, { errors }) => (
        <Form.Item
          label="Takma adresler"
          extra="Bu adreslere gelenler de bu kutuya düşer; sahibi bu adreslerden gönderebilir."
        >
          {fields.map(({ key, name }) => (
            <div key={key} className="flex gap-1">
              <Form.Item
                name={name}
                className="!mb-2 flex-1"
                rules={[optionalRuleOf(ownAddress)]}
                validateDebounce={600}
              >
                <AddressInput aria-label={`${name + 1}. takma adres`} />
              </Form.Item>
              <RowButton
                icon={X}
                label="Kaldır"
                of={`${name + 1}. adres`}
                onClick={() => remove(name)}
              />
            </div>
          ))}
          <Button icon={<Plus size={16} />} onClick={() => add('')}>
            Takma adres ekle
          </Button>
          <Form.ErrorList errors={errors} />
        </Form.Item>
      )}
    </Form.List>
  );
}

function LeaverFields() {
  const isRedirected = Form.useWatch('leaverMail') === 'redirected';
  return (
    <>
      <Form.Item name="leaverMail" label="Hesap devre dışıyken gelen yeni iletiler">
        <Radio.Group vertical options={LEAVER_OPTIONS} />
      </Form.Item>
      {isRedirected && (
        <Form.Item name="redirectTo" label="Yönlendirilecek kişi">
          <ColleagueSelect />
        </Form.Item>
      )}
    </>
  );
}

function MailboxDrawer({ mailbox, onClose }) {
  const change = useChangeMailbox(mailbox.id);
  return (
    <FormDrawer
      title={mailbox.email}
      initialValues={{ ...mailbox, quota: Number((mailbox.quotaBytes / GIGABYTE).toFixed(3)) }}
      onSave={({ quota, aliases, ...leaver }) =>
        change.mutateAsync({
          ...leaver,
          quotaBytes: toBytes(quota),
          aliases: aliases.filter(Boolean),
        })
      }
      onClose={onClose}
    >
      <Form.Item
        name="quota"
        label="Kota"
        extra="Kutu dolunca yer açılana kadar yeni ileti alınmaz."
        rules={[{ ...ruleOf(mailboxChange.shape.quotaBytes), transform: toBytes }]}
      >
        <InputNumber className="!w-40" controls={false} decimalSeparator="," suffix="GB" />
      </Form.Item>
      <AliasFields />
      {mailbox.disabled && <LeaverFields />}
    </FormDrawer>
  );
}

export function EditMailbox({ mailbox }) {
  return (
    <Opener
      as={RowButton}
      icon={Pencil}
      label="Düzenle"
      of={mailbox.displayName}
      opens={(onClose) => <MailboxDrawer mailbox={mailbox} onClose={onClose} />}
    />
  );
}
