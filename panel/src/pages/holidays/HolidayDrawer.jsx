import { holidayDetails } from '@turna/common/schemas/calendar';
import { Checkbox, DatePicker, Form, Input } from 'antd';
import dayjs from 'dayjs';
import 'dayjs/locale/tr';
import { useSaveHoliday } from '../../api/holidays.js';
import { FormDrawer } from '../../components/FormDrawer.jsx';
import { ruleOf } from '../../forms.js';

export function HolidayDrawer({ holiday = {}, onClose }) {
  const save = useSaveHoliday(holiday.date);
  return (
    <FormDrawer
      title={holiday.name ?? 'Tatil ekle'}
      initialValues={holiday}
      onSave={save.mutateAsync}
      onClose={onClose}
    >
      <Form.Item name="name" label="Tatilin adı" rules={[ruleOf(holidayDetails.shape.name)]}>
        <Input autoComplete="off" />
      </Form.Item>
      <Form.Item
        name="date"
        label="Tarih"
        rules={[ruleOf(holidayDetails.shape.date)]}
        getValueProps={(day) => ({ value: day && dayjs(day) })}
        normalize={(picked) => picked?.format('YYYY-MM-DD')}
      >
        <DatePicker
          className="w-full"
          format={['DD.MM.YYYY', 'D.M.YYYY']}
          placeholder="GG.AA.YYYY"
        />
      </Form.Item>
      <Form.Item name="halfDay" valuePropName="checked">
        <Checkbox>Yarım gün: tatil 13:00’te başlar</Checkbox>
      </Form.Item>
    </FormDrawer>
  );
}
