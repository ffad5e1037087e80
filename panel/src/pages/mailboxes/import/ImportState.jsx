import { Select } from 'antd';
import { Check, Clock, Pause, RefreshCw, TriangleAlert, Upload } from 'lucide-react';
import { isUnderWay } from '../../../api/imports.js';
import { Tag } from '../../../components/Tag.jsx';

const STATES = {
  uploading: { label: 'Yükleniyor', tone: 'accent', icon: Upload },
  running: { label: 'Aktarılıyor', tone: 'accent', icon: RefreshCw },
  retrying: { label: 'Bekliyor', tone: 'warning', icon: Clock },
  done: { label: 'Tamamlandı', tone: 'success', icon: Check },
  failed: { label: 'Başarısız', tone: 'danger', icon: TriangleAlert },
  stopped: { label: 'Durduruldu', tone: 'plain', icon: Pause },
  none: { label: 'Başlatılmadı' },
};

export const isRetrying = ({ state, failure }) => state === 'running' && Boolean(failure);

export const stateOf = (job = { state: 'none' }) => (isRetrying(job) ? 'retrying' : job.state);

export const percentOf = ({ passed, total }) => (total ? Math.floor((100 * passed) / total) : 0);

export function ImportState({ job }) {
  if (!job) return <span className="text-textMuted">—</span>;
  const { label, ...look } = STATES[stateOf(job)];
  return <Tag {...look}>{isUnderWay(job) ? `${label} · %${percentOf(job)}` : label}</Tag>;
}

/** Chooses among the states of the mailboxes' imports, and counts each. */
export function ImportFilter({ mailboxes, ...select }) {
  const options = Object.entries(STATES).flatMap(([value, { label }]) => {
    const count = mailboxes.filter(({ job }) => stateOf(job) === value).length;
    return count > 0 || value === select.value ? { value, label: `${label} (${count})` } : [];
  });
  return (
    <Select
      aria-label="Aktarıma göre süz"
      popupMatchSelectWidth={false}
      options={[{ value: 'all', label: 'Tüm aktarımlar' }, ...options]}
      {...select}
    />
  );
}
