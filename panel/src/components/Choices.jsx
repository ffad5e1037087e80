import { Segmented } from 'antd';

/** A segmented filter. `labels` names each value. */
export function Choices({ labels, ...props }) {
  const options = Object.entries(labels).map(([value, label]) => ({ value, label }));
  return (
    <div className="max-w-full overflow-x-auto sm:ml-auto">
      <Segmented
        className="border border-border font-medium"
        classNames={{ label: 'max-sm:!px-2 max-sm:text-[13px]' }}
        options={options}
        {...props}
      />
    </div>
  );
}
