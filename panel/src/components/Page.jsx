export function Page({ title, hint, actions, children }) {
  return (
    <div className="flex flex-col gap-4">
      <title>{`${title} · Turna`}</title>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <div>
          <h1 className="text-[22px] font-bold leading-7 tracking-tight">{title}</h1>
          <p className="text-[13px] text-textMuted">{hint}</p>
        </div>
        <div className="flex flex-wrap gap-2">{actions}</div>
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
