import { auditWording } from '@turna/common/auditWording';
import { Button } from 'antd';
import { useAuditEntries } from '../api/organisation.js';
import { Loaded } from './Loaded.jsx';
import { Moment } from './Moment.jsx';
import { CardRow } from './Page.jsx';

/** The audit entries at `path`, a page at a time. `namesSubjects` says whose account each concerns. */
export function AuditList({ path, namesSubjects }) {
  const log = useAuditEntries(path);
  return (
    <Loaded query={log}>
      {(entries) => (
        <>
          {entries.map(({ id, action, actorName, subjectName, detail, createdAt }) => (
            <CardRow
              key={id}
              title={auditWording[action] ?? action}
              hint={[namesSubjects && subjectName, detail].filter(Boolean).join(' · ')}
            >
              <div className="text-right text-[13px] leading-5">
                {actorName ?? 'Sunucu işletmeni'}
                <div className="text-xs text-textMuted">
                  <Moment at={createdAt} />
                </div>
              </div>
            </CardRow>
          ))}
          {log.hasNextPage && (
            <div className="border-t border-divider p-3 text-center">
              <Button loading={log.isFetchingNextPage} onClick={() => log.fetchNextPage()}>
                {log.isFetchNextPageError ? 'Yüklenemedi, tekrar dene' : 'Daha eskiler'}
              </Button>
            </div>
          )}
        </>
      )}
    </Loaded>
  );
}
