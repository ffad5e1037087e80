import { formatPhone } from '@turna/common/phone';
import { contactDetails } from '@turna/common/schemas/contacts';
import { Form, Input } from 'antd';
import { useSaveContact } from '../../api/directory.js';
import { FormDrawer } from '../../components/FormDrawer.jsx';
import { GroupSelect } from '../../components/selects.jsx';
import { ruleOf } from '../../forms.js';

const BLANK = { emails: [], phones: [], groupIds: [] };
const LINES = { name: 'Ad soyad', company: 'Şirket', title: 'Unvan' };
const LISTS = { emails: 'E-posta adresleri', phones: 'Telefonlar' };

const ruleFor = (field) => ruleOf(contactDetails.shape[field]);

const valuesIn = (text) => text.split(/[\n,;]/).filter((value) => value.trim());

export function ContactDrawer({ contact = BLANK, onClose }) {
  const save = useSaveContact(contact.id);
  return (
    <FormDrawer
      title={contact.name ?? 'Kişi ekle'}
      initialValues={{
        ...contact,
        emails: contact.emails.join('\n'),
        phones: contact.phones.map(formatPhone).join('\n'),
      }}
      onSave={(values) =>
        save.mutateAsync({
          ...values,
          emails: valuesIn(values.emails),
          phones: valuesIn(values.phones),
        })
      }
      onClose={onClose}
    >
      {Object.entries(LINES).map(([field, label]) => (
        <Form.Item key={field} name={field} label={label} rules={[ruleFor(field)]}>
          <Input autoComplete="off" />
        </Form.Item>
      ))}
      {Object.entries(LISTS).map(([field, label]) => (
        <Form.Item
          key={field}
          name={field}
          label={label}
          rules={[{ ...ruleFor(field), transform: valuesIn }]}
          validateDebounce={1200}
        >
          <Input.TextArea autoSize={{ minRows: 2 }} placeholder="Her satıra bir tane" />
        </Form.Item>
      ))}
      <Form.Item name="groupIds" label="Gruplar">
        <GroupSelect />
      </Form.Item>
      <Form.Item name="notes" label="Notlar" rules={[ruleFor('notes')]}>
        <Input.TextArea autoSize={{ minRows: 2 }} />
      </Form.Item>
    </FormDrawer>
  );
}
