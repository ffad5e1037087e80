import { formatPhone } from '@turna/common/phone';
import { Typography } from 'antd';
import { Check, CircleAlert, Equal } from 'lucide-react';
import { ListCard } from '../../components/ListCard.jsx';
import { Tag } from '../../components/Tag.jsx';

// In the order shown: what needs attention comes first.
const STATUSES = {
  invalid: { label: 'hatalı', icon: CircleAlert, tone: 'danger' },
  new: { label: 'yeni', icon: Check, tone: 'success' },
  exists: { label: 'zaten kayıtlı', icon: Equal, tone: 'plain' },
};

function Verdict({ row }) {
  const { status, problems, activationUrl, recoveryEmail, title, phone, groups } = row;
  if (activationUrl)
    return <Typography.Text copyable={{ text: activationUrl }}>Şifre bağlantısı</Typography.Text>;
  if (status === 'exists')
    return <span className="text-textMuted">Zaten kayıtlı; değiştirilmez</span>;
  if (status === 'new')
    return [recoveryEmail, title, phone && formatPhone(phone), ...groups]
      .filter(Boolean)
      .join(' · ');
  return problems.map((problem) => (
    <div key={problem} className="text-danger">
      {problem}
    </div>
  ));
}

const columns = [
  { title: 'Satır', dataIndex: 'number', width: 64 },
  {
    title: 'Kullanıcı',
    width: '36%',
    render: ({ displayName, email }) => (
      <>
        <div className="truncate font-semibold">{displayName}</div>
        <div className="truncate text-xs text-textMuted">{email}</div>
      </>
    ),
  },
  { title: 'Ayrıntı', className: 'text-[13px]', render: (row) => <Verdict row={row} /> },
];

export function ImportRows({ rows }) {
  const parts = Object.entries(STATUSES)
    .map(([status, look]) => ({ ...look, ownRows: rows.filter((row) => row.status === status) }))
    .filter(({ ownRows }) => ownRows.length > 0);
  const counts = parts.map(({ label, ownRows, ...look }) => (
    <Tag key={label} {...look}>
      {ownRows.length} {label}
    </Tag>
  ));
  const data = parts.flatMap(({ ownRows }) => ownRows);
  return (
    <ListCard
      query={{ data }}
      rowKey="number"
      columns={columns}
      toolbar={counts}
      ofWhat="satırdan"
    />
  );
}
