import { hueOf, initialsOf } from '@turna/common/people';
import { TONES } from './tones.jsx';

export function Avatar({ name, email = name }) {
  return (
    <span
      aria-hidden
      className={`flex h-9 w-9 shrink-0 items-center justify-center rounded-full border border-border text-xs font-semibold ${TONES[hueOf(email)]}`}
    >
      {initialsOf(name)}
    </span>
  );
}

/** A face, a name with an optional `badge`, and one quiet line, by default the address. */
export function Person({ name, email, line = email, badge }) {
  return (
    <div className="flex min-w-0 items-center gap-2.5">
      <Avatar name={name} email={email} />
      <div className="min-w-0">
        <div className="flex items-center gap-1.5 font-semibold leading-5">
          <span className="truncate">{name}</span>
          {badge}
        </div>
        <div className="truncate text-xs text-textMuted">{line}</div>
      </div>
    </div>
  );
}
