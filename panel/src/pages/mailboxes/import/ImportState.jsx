import { Check, Clock, Pause, RefreshCw, TriangleAlert, Upload } from 'lucide-react';
import { isUnderWay, useLatestImport } from '../../../api/imports.js';
import { Tag } from '../../../components/Tag.jsx';

const STATES = {
  uploading: { label: 'Yükleniyor', tone: 'accent', icon: Upload },
  running: { label: 'Aktarılıyor', tone: 'accent', icon: RefreshCw },
  retrying: { label: 'Bekliyor', tone: 'warning', icon: Clock },
  done: { label: 'Tamamlandı', tone: 'success', icon: Check },
  failed: { label: 'Başarısız', tone: 'danger', icon: TriangleAlert },
  stopped: { label: 'Durduruldu', tone: 'plain', icon: Pause },
};

export const isRetrying = ({ state, failure }) => state === 'running' && Boolean(failure);

export const percentOf = ({ passed, total }) => (total ? Math.floor((100 * passed) / total) : 0);

export function ImportState({ job }) {
  const { label, ...look } = STATES[isRetrying(job) ? 'retrying' : job.state];
  return <Tag {...look}>{isUnderWay(job) ? `${label} · %${percentOf(job)}` : label}</Tag>;
}

export function LatestImport({ mailbox }) {
  const job = useLatestImport(mailbox.id);
  return job ? <ImportState job={job} /> : <span className="text-textMuted">—</span>;
}
