import { Card } from './Page.jsx';
import { TONES } from './tones.jsx';

/** Four of `{ icon, tone, label, value }`. */
export function CountCards({ counts }) {
  return (
    <div className="grid grid-cols-2 gap-3 md:grid-cols-4">
      {counts.map(({ icon: Icon, tone, label, value }) => (
        <Card key={label} aria-label={label} className="flex items-center gap-3 px-4 py-3">
          <span className={`hidden rounded-[14px] p-3 sm:block ${TONES[tone]}`}>
            <Icon size={20} />
          </span>
          <div>
            <div className="text-[13px] leading-5 text-textMuted">{label}</div>
            <div className="text-[22px] font-bold leading-7">{value ?? '–'}</div>
          </div>
        </Card>
      ))}
    </div>
  );
}
