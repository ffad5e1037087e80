export function Page({ title, hint, actions, children }) {
  return (
    <div className="flex flex-col gap-4">
      <title>{`${title} · Turna`}</title>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <div>
          <h1 className="text-[22px] font-bold leading-7 tracking-tight">{title}</h1>
          <p className="text-[13px] text-textMuted">{hint}</p>
        </div>
        <div className="flex flex-wrap gap-2 max-sm:w-full max-sm:*:grow">{actions}</div>
      </div>
      {children}
    </div>
  );
}

export function Card({ className = '', ...props }) {
  return (
    <section
      className={`min-w-0 overflow-hidden rounded-[18px] border border-border bg-surface ${className}`}
      {...props}
    />
  );
}

export function TitledCard({ title, end, children }) {
  return (
    <Card aria-label={title}>
      <div className="flex min-h-16 flex-wrap items-center justify-between gap-2 px-4 py-3">
        <h2 className="text-base font-semibold">{title}</h2>
        {end}
      </div>
      {children}
    </Card>
  );
}

/** A line of a TitledCard: an icon, a title over a quiet hint, and `children` at its end. */
export function CardRow({ icon: Icon, title, hint, children }) {
  return (
    <div className="flex min-h-[54px] flex-wrap items-center gap-x-3 gap-y-2 border-t border-divider px-4 py-2">
      {Icon && <Icon size={18} className="text-accentText" />}
      <div className="min-w-0 flex-1 basis-40 break-words">
        <div className="font-medium">{title}</div>
        <div className="text-[13px] leading-[18px] text-textMuted">{hint}</div>
      </div>
      {children}
    </div>
  );
}
