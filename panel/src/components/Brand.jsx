import logo from '@turna/common/look/logo.svg';

export function Brand({ caption }) {
  return (
    <div className="flex items-center gap-3">
      <img src={logo} alt="" className="h-11 w-11 rounded-[14px] bg-onAccent p-1.5" />
      <div>
        <div className="text-[22px] font-bold leading-7 tracking-tight">Turna</div>
        <div className="text-xs font-semibold text-accentText">{caption}</div>
      </div>
    </div>
  );
}
