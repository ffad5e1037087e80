import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useToday } from '../../api/today/hooks';
import { TodaysEvents } from '../../components/events/TodaysEvents';
import { UnansweredInvitations } from '../../components/events/UnansweredInvitations';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { ShortcutHelp } from '../../components/ShortcutSheet';
import { Bone } from '../../components/Skeleton';
import { useClock } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { shortcutText } from '../../strings/shortcuts';
import { Alerts } from './components/Alerts';
import { FollowUps } from './components/FollowUps';
import { Greeting } from './components/Greeting';
import { Mentions } from './components/Mentions';
import { SummaryCard } from './components/SummaryCard';
import { TodoList } from './components/TodoList';

const skeleton = (
  <View className="gap-4">
    <Bone height={220} radius={18} />
    <Bone width={140} height={18} />
    <Bone height={200} radius={18} />
  </View>
);

const Awaiting = (followUps) => (
  <View className="mt-1 gap-2">
    <UnansweredInvitations />
    <Mentions />
    <FollowUps {...followUps} />
  </View>
);

export function TodayScreen() {
  const query = useToday();
  const { today } = useClock();
  const { wide, gutter, listEnd } = useLayout();
  const refreshControl = usePullToRefresh('today');
  const column = wide ? 'flex-1 gap-2' : 'gap-1';

  const { data, refetch } = query;
  const pastMidnight = data && data.summary.date < today;
  useEffect(() => {
    if (pastMidnight) refetch();
  }, [pastMidnight, refetch]);

  return (
    <Screen glow={!wide} header={<Greeting />}>
      <ScrollView
        refreshControl={refreshControl}
        // Taps in the to-do sheet pass through here, and the first would only close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: 4,
          paddingHorizontal: gutter,
          paddingBottom: listEnd,
        }}
      >
        <Loaded query={query} skeleton={skeleton}>
          {({ summary, alerts, toAnswer, awaited, todos, events }) => (
            <View
              className={
                wide ? 'w-full max-w-[1280px] flex-row items-start gap-8 self-center' : 'gap-1'
              }
            >
              <View className={column}>
                <SummaryCard summary={summary} today={today} />
                <Alerts alerts={alerts} />
                {wide && <Awaiting toAnswer={toAnswer} awaited={awaited} />}
              </View>
              <View className={column}>
                <TodaysEvents events={events} />
                <TodoList todos={todos} today={today} />
                {!wide && <Awaiting toAnswer={toAnswer} awaited={awaited} />}
              </View>
            </View>
          )}
        </Loaded>
      </ScrollView>
      <ShortcutHelp keys={shortcutText.today} />
    </Screen>
  );
}
