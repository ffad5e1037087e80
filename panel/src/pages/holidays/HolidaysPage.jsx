import { formatDay } from '@turna/common/format';
import { Alert, Button } from 'antd';
import { CalendarPlus, ChevronLeft, ChevronRight, Clock, Sun } from 'lucide-react';
import { useState } from 'react';
import { useDeleteHoliday, useFillHolidays, useHolidays } from '../../api/holidays.js';
import { AddButton } from '../../components/AddButton.jsx';
import { ListCard } from '../../components/ListCard.jsx';
import { Page } from '../../components/Page.jsx';
import { actionsColumn, RowActions } from '../../components/RowActions.jsx';
import { Tag } from '../../components/Tag.jsx';
import { useToast } from '../../useToast.js';
import { HolidayDrawer } from './HolidayDrawer.jsx';

// The feasts are calculated, and have been compared with published dates this far.
const LAST_CHECKED_YEAR = 2032;

function FillButton({ year }) {
  const toast = useToast();
  const fill = useFillHolidays();
  const report = {
    onSuccess: ({ added }) => toast.show(added > 0 ? `${added} gün eklendi` : 'Eksik tatil yok'),
    onError: toast.showError,
  };
  return (
    <Button
      className="sm:ml-auto"
      icon={<CalendarPlus size={16} />}
      loading={fill.isPending}
      onClick={() => fill.mutate({ year }, report)}
    >
      {year} tatillerini doldur
    </Button>
  );
}

export function HolidaysPage() {
  const [year, setYear] = useState(() => new Date().getFullYear());
  const holidays = useHolidays(year);
  const remove = useDeleteHoliday();

  const columns = [
    {
      title: 'Tatil',
      render: ({ name, date }) => (
        <>
          <div className="font-semibold leading-5">{name}</div>
          <div className="text-xs text-textMuted">{formatDay(date)}</div>
        </>
      ),
    },
    {
      title: 'Süre',
      width: 108,
      render: ({ halfDay }) =>
        halfDay ? (
          <Tag icon={Clock} tone="warning">
            Yarım gün
          </Tag>
        ) : (
          <Tag icon={Sun} tone="success">
            Tam gün
          </Tag>
        ),
    },
    actionsColumn((holiday) => (
      <RowActions
        of={holiday.name}
        editor={(onClose) => <HolidayDrawer holiday={holiday} onClose={onClose} />}
        warning="Herkesin takviminden kalkar."
        onDelete={() => remove.mutateAsync(holiday.date)}
      />
    )),
  ];

  const toolbar = (
    <>
      <Button
        aria-label="Önceki yıl"
        icon={<ChevronLeft size={18} />}
        onClick={() => setYear(year - 1)}
      />
      <h2 className="w-14 text-center text-base font-bold">{year}</h2>
      <Button
        aria-label="Sonraki yıl"
        icon={<ChevronRight size={18} />}
        onClick={() => setYear(year + 1)}
      />
      <FillButton year={year} />
    </>
  );

  return (
    <Page
      title="Resmî tatiller"
      hint="Herkesin takviminde görünür; toplantı saati önerilirken atlanır."
      actions={
        <AddButton opens={(onClose) => <HolidayDrawer onClose={onClose} />}>Tatil ekle</AddButton>
      }
    >
      {year > LAST_CHECKED_YEAR && (
        <Alert
          type="warning"
          showIcon
          title="Bu yılın dinî bayramları hesapla bulunur. Diyanet takvimiyle karşılaştırın."
        />
      )}
      <ListCard
        query={holidays}
        rowKey="date"
        columns={columns}
        toolbar={toolbar}
        empty={`${year} için tatil yok. Türkiye’nin resmî tatillerini tek tıkla doldurabilirsiniz.`}
      />
    </Page>
  );
}
