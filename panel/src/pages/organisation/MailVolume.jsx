import { formatDay } from '@turna/common/format';
import { light } from '@turna/common/look/tokens.json';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';
import { useMailVolume } from '../../api/organisation.js';
import { Loaded } from '../../components/Loaded.jsx';
import { TitledCard } from '../../components/Page.jsx';

const SERIES = [
  { dataKey: 'received', name: 'Gelen', fill: light.accent },
  { dataKey: 'sent', name: 'Giden', fill: light.violet },
];

const AXIS = { axisLine: false, tickLine: false, tick: { fill: light.textMuted, fontSize: 12 } };

function Totals({ days }) {
  return (
    <div className="flex gap-3 text-[13px] text-textMuted">
      {SERIES.map(({ dataKey, name, fill }) => (
        <span key={dataKey} className="flex items-center gap-1.5">
          <span className="h-2.5 w-2.5 rounded-full" style={{ background: fill }} />
          {name}{' '}
          <b className="text-text">
            {days.reduce((sum, day) => sum + day[dataKey], 0).toLocaleString('tr')}
          </b>
        </span>
      ))}
    </div>
  );
}

export function MailVolume() {
  const volume = useMailVolume();
  return (
    <TitledCard title="Son 30 günün postası" end={volume.data && <Totals days={volume.data} />}>
      <Loaded query={volume}>
        {(days) => (
          <BarChart
            responsive
            width="100%"
            height={280}
            data={days}
            margin={{ top: 8, right: 24, bottom: 8 }}
          >
            <CartesianGrid vertical={false} stroke={light.divider} />
            <XAxis
              {...AXIS}
              dataKey="day"
              minTickGap={24}
              tickFormatter={(day) => formatDay(day, 'd MMM')}
            />
            <YAxis {...AXIS} width={48} allowDecimals={false} />
            <Tooltip
              cursor={{ fill: light.bg }}
              contentStyle={{ borderRadius: 10, borderColor: light.border }}
              itemStyle={{ color: light.text }}
              labelFormatter={(day) => formatDay(day)}
            />
            {SERIES.map((series) => (
              <Bar key={series.dataKey} stackId="mail" isAnimationActive={false} {...series} />
            ))}
          </BarChart>
        )}
      </Loaded>
    </TitledCard>
  );
}
