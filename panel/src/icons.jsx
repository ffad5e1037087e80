// antd's own icons carry English names, which screen readers would speak.
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';

export const statusIcons = {
  successIcon: <CircleCheck size={16} className="shrink-0 text-success" />,
  infoIcon: <Info size={16} className="shrink-0 text-accentText" />,
  warningIcon: <TriangleAlert size={16} className="shrink-0 text-warning" />,
  errorIcon: <CircleAlert size={16} className="shrink-0 text-danger" />,
};
