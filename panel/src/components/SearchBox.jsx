import { nameFilter, nameKey } from '@turna/common/turkish';
import { Input } from 'antd';
import { CircleX, Search } from 'lucide-react';

/** The rows in which each typed word starts a word of one of `textsOf(row)`. */
export function matching(rows = [], typed, textsOf) {
  const matches = nameFilter(typed);
  return typed ? rows.filter((row) => matches(nameKey(textsOf(row).join(' ')))) : rows;
}

export function SearchBox({ label, value, onChange }) {
  return (
    <div className="w-full sm:w-[280px]">
      <Input
        allowClear={{ clearIcon: <CircleX size={14} /> }}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        prefix={<Search size={16} className="mr-1 text-textMuted" />}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </div>
  );
}
