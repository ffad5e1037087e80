/** An icon, a heading, one hint and at most one action. */
export function Outcome({ icon: Icon, title, hint, children }) {
  return (
    <div className="flex flex-col items-center gap-2 py-4 text-center">
      <div className="mb-2 rounded-full border border-accentLine bg-accentSoft p-5 text-accentText">
        <Icon size={30} />
      </div>
      <h1 className="text-[22px] font-bold leading-7 tracking-tight">{title}</h1>
      <p className="text-textMuted">{hint}</p>
      {children && <div className="mt-3">{children}</div>}
    </div>
  );
}
