import { TONES } from './tones.jsx';

export function Tag({ icon: Icon, tone = 'plain', children }) {
  return (
    <span
      className={`inline-flex max-w-full items-center gap-1 rounded-full px-2 py-0.5 text-xs font-medium leading-[18px] ${TONES[tone]}`}
    >
      {Icon && <Icon size={12} className="shrink-0" />}
      <span className="truncate">{children}</span>
    </span>
  );
}

/** The first few labels, and a count of the rest. */
export function Tags({ labels, most = 2 }) {
  if (labels.length === 0) return <span className="text-textMuted">—</span>;
  return (
    <div className="flex flex-wrap gap-1" title={labels.join(', ')}>
      {labels.slice(0, most).map((label, index) => (
        <Tag key={index}>{label}</Tag>
      ))}
      {labels.length > most && <Tag>+{labels.length - most}</Tag>}
    </div>
  );
}
