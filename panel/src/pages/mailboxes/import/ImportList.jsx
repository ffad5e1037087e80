import { Alert, Button, Progress } from 'antd';
import { isUnderWay, useStopImport } from '../../../api/imports.js';
import { Card } from '../../../components/Page.jsx';
import { ImportState, isRetrying, percentOf } from './ImportState.jsx';
import { Skipped, tallyOf } from './Tally.jsx';

const CAUSES = { tooLarge: 'çok büyük', unreadable: 'okunamadı' };

const when = (instant) =>
  new Date(instant).toLocaleString('tr', { dateStyle: 'long', timeStyle: 'short' });

const lineOf = ({ folder, receivedAt, cause }) =>
  [folder, receivedAt && when(receivedAt), CAUSES[cause]].filter(Boolean).join(' · ');

function ImportCard({ job }) {
  const stop = useStopImport();
  const name = job.source.fileName ?? job.source.host;
  return (
    <Card aria-label={name} className="flex flex-col gap-2 px-4 py-3">
      <div className="flex items-start justify-between gap-3">
        <div className="min-w-0">
          <div className="truncate font-semibold">{name}</div>
          <div className="text-xs text-textMuted">{when(job.createdAt)}</div>
        </div>
        <div className="shrink-0">
          <ImportState job={job} />
        </div>
      </div>
      {isUnderWay(job) && (
        <Progress aria-label="İlerleme" percent={percentOf(job)} showInfo={false} />
      )}
      <div className="flex items-center justify-between gap-3 text-[13px] text-textSoft">
        {tallyOf(job, 'ileti')}
        {isUnderWay(job) && (
          <Button loading={stop.isPending} onClick={() => stop.mutate(job.id)}>
            Durdur
          </Button>
        )}
      </div>
      <Skipped what="ileti" count={job.skipped} lines={job.skippedMails.map(lineOf)} />
      {isRetrying(job) && <Alert type="warning" title={`Yeniden denenecek: ${job.failure}`} />}
      {job.state === 'failed' && <Alert type="error" title={job.failure} />}
      {stop.error && <Alert type="error" title={stop.error.message} />}
    </Card>
  );
}

export function ImportList({ jobs, error }) {
  if (jobs.length === 0) return null;
  return (
    <div className="flex flex-col gap-2">
      <h2 className="text-[15px] font-bold">Aktarımlar</h2>
      {error && <Alert type="warning" showIcon title={`Liste güncellenemedi. ${error.message}`} />}
      {jobs.map((job) => (
        <ImportCard key={job.id} job={job} />
      ))}
    </div>
  );
}
