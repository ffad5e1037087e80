import { Button } from 'antd';

/** An icon button in a table's row. `of` names the row for screen readers. */
export function RowButton({ icon: Icon, label, of, ...props }) {
  return (
    <Button
      type="text"
      title={label}
      aria-label={`${label}: ${of}`}
      icon={<Icon size={17} className="text-textSoft" />}
      {...props}
    />
  );
}
