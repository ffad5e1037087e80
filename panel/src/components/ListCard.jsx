import { Alert, Table } from 'antd';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { Loaded } from './Loaded.jsx';
import { Card } from './Page.jsx';

const PAGE_SIZE = 25;

const pageTurner = (Icon, label) => (
  <button
    type="button"
    aria-label={label}
    tabIndex={-1}
    className="flex h-8 w-8 items-center justify-center rounded-[10px] enabled:hover:bg-raised disabled:opacity-30"
  >
    <Icon size={16} />
  </button>
);

/**
 * One card of `toolbar`, table and paging for a query. `rows` are its data after the page's filters,
 * and `ofWhat` ends the count's phrase: "48 kullanıcıdan 1–25 arası".
 */
export function ListCard({ query, rows = query.data, columns, toolbar, ofWhat, empty, ...table }) {
  const pagination = {
    defaultPageSize: PAGE_SIZE,
    showSizeChanger: false,
    prevIcon: pageTurner(ChevronLeft, 'Önceki sayfa'),
    nextIcon: pageTurner(ChevronRight, 'Sonraki sayfa'),
    className: '!m-0 items-center px-4 py-3 [&>:first-child]:!mr-auto',
    showTotal: (total, [first, last]) => (
      <span className="text-[13px] text-textMuted">
        {total} {ofWhat} {first}–{last} arası
      </span>
    ),
  };
  const emptyText = (
    <p className="px-4 py-12 text-textMuted">
      {query.data?.length > 0 ? 'Aramanıza uyan kayıt yok.' : empty}
    </p>
  );

  return (
    <Card>
      <div className="flex flex-wrap items-center gap-2 px-4 py-3">{toolbar}</div>
      {query.data && query.error && (
        <Alert banner title={`Liste güncellenemedi. ${query.error.message}`} />
      )}
      <Loaded query={query}>
        {() => (
          <Table
            rowKey="id"
            tableLayout="fixed"
            className="[&_th]:h-[38px] [&_th]:whitespace-nowrap [&_th]:text-xs [&_tr>:first-child]:!pl-4"
            rowClassName="h-[54px]"
            // Without keys, a column that a narrower window hides would close a row's open drawer.
            columns={columns.map((column) => ({ key: column.title, ...column }))}
            dataSource={rows}
            pagination={Boolean(ofWhat) && pagination}
            locale={{ emptyText }}
            showSorterTooltip={false}
            {...table}
          />
        )}
      </Loaded>
    </Card>
  );
}
