import { Segmented } from 'antd';
import { useSearchParams } from 'react-router';

/** Like useState for one of `labels`, by default the first. It is kept in the address, so a reload keeps it. */
export function useChoice(labels) {
  const [search, setSearch] = useSearchParams();
  const values = Object.keys(labels);
  return [
    values.find((value) => value === search.get('view')) ?? values[0],
    (view) => setSearch({ view }, { replace: true, preventScrollReset: true }),
  ];
}

/** A segmented filter. `labels` names each value. */
export function Choices({ labels, ...props }) {
  const options = Object.entries(labels).map(([value, label]) => ({ value, label }));
  return (
    <div className="max-w-full overflow-x-auto sm:ml-auto">
      <Segmented
        className="border border-border font-medium"
        classNames={{ label: 'max-sm:!px-1.5 max-sm:text-[13px]' }}
        options={options}
        {...props}
      />
    </div>
  );
}
