import { formatSize } from '@turna/common/format';

export const isNearlyFull = ({ usedBytes, quotaBytes }) => usedBytes >= 0.9 * quotaBytes;

export function UseBar({ mailbox }) {
  const { usedBytes, quotaBytes } = mailbox;
  return (
    <div className="max-w-[180px]">
      <div className="text-[13px] leading-5">
        {formatSize(usedBytes)}{' '}
        <span className="whitespace-nowrap text-textMuted">/ {formatSize(quotaBytes)}</span>
        {usedBytes >= quotaBytes && <span className="font-semibold text-danger"> Dolu</span>}
      </div>
      <div className="mt-1 h-1.5 overflow-hidden rounded-full bg-raised">
        <div
          className={`h-full min-w-1.5 rounded-full ${isNearlyFull(mailbox) ? 'bg-danger' : 'bg-accent'}`}
          style={{ width: `${(100 * usedBytes) / quotaBytes}%` }}
        />
      </div>
    </div>
  );
}
