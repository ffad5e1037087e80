// antd's own icons carry English names, which screen readers would speak.
import {
  CalendarDays,
  Check,
  CircleAlert,
  CircleCheck,
  Eye,
  EyeOff,
  Info,
  LoaderCircle,
  TriangleAlert,
  X,
} from 'lucide-react';

export const statusIcons = {
  successIcon: <CircleCheck size={16} className="shrink-0 text-success" />,
  infoIcon: <Info size={16} className="shrink-0 text-accentText" />,
  warningIcon: <TriangleAlert size={16} className="shrink-0 text-warning" />,
  errorIcon: <CircleAlert size={16} className="shrink-0 text-danger" />,
};

/** For ConfigProvider. */
export const componentIcons = {
  alert: statusIcons,
  button: { loadingIcon: <LoaderCircle size={15} className="animate-spin" /> },
  datePicker: { suffix: <CalendarDays size={16} /> },
  drawer: { closeIcon: <X size={18} /> },
  inputPassword: { iconRender: (visible) => (visible ? <EyeOff size={16} /> : <Eye size={16} />) },
  select: { menuItemSelectedIcon: <Check size={14} />, removeIcon: <X size={12} /> },
};
