import Clock from 'lucide-react-native/icons/clock';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { useEvent, useWritesOf } from '../../api/calendar/hooks';
import { Button } from '../../components/Button';
import { AnswerButtons } from '../../components/events/AnswerButtons';
import { RESPONSE_LOOKS } from '../../components/events/looks';
import { FailedSave } from '../../components/FailedSave';
import { Header } from '../../components/Header';
import { Tag } from '../../components/Labels';
import { LinkedText } from '../../components/LinkedText';
import { Loaded } from '../../components/Loaded';
import { FormScroll, Screen } from '../../components/Screen';
import { GroupLabel } from '../../components/Section';
import { RowsSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useOpenLink } from '../../hooks/useOpenLink';
import { answerText, eventText } from '../../strings/calendar';
import { commonText } from '../../strings/common';
import { AttendeeList } from './components/AttendeeList';
import { DayBeside } from './components/DayBeside';
import { EventFacts } from './components/EventFacts';
import { OrganiserActions } from './components/OrganiserActions';
import { meetingLinkOf } from './meetingLink';

const LONG_TITLE = 40;

function EventBody({ event, failed }) {
  const openLink = useOpenLink();
  const link = meetingLinkOf(event);
  return (
    <FormScroll>
      {failed && <FailedSave entry={failed} />}
      <Text role="heading" size={event.title.length > LONG_TITLE ? 'title' : 'display'} selectable>
        {event.title}
      </Text>
      <EventFacts event={event} />
      {link && (
        <Button kind="soft" icon={Video} title={eventText.join} onPress={() => openLink(link)} />
      )}
      {Boolean(event.notes) && (
        <LinkedText size="secondary" tone="textSoft" selectable>
          {event.notes}
        </LinkedText>
      )}
      <AttendeeList event={event} />
    </FormScroll>
  );
}

function AnswerBar({ event, queued }) {
  const note = queued ? commonText.queued : answerText.sent;
  return (
    <View className="w-full max-w-[528px] gap-1 self-center">
      <GroupLabel note={event.response !== 'needsAction' && note}>{answerText.question}</GroupLabel>
      <AnswerButtons event={event} />
    </View>
  );
}

export function EventScreen({ route: { params } }) {
  const query = useEvent(params.id, params.occurrence);
  const { data: event } = query;
  const writes = useWritesOf(params.id);
  const failed = writes.find(({ error }) => error);
  const response = event?.response;

  const header = (
    <Header title={eventText.title}>
      {response && <Tag {...RESPONSE_LOOKS[response]}>{answerText.mine[response]}</Tag>}
      {event && !response && !failed && (
        <>
          {writes.length > 0 && <Tag icon={Clock}>{commonText.queued}</Tag>}
          <OrganiserActions event={event} />
        </>
      )}
    </Header>
  );

  return (
    <DayBeside times={event}>
      <Screen
        header={header}
        footer={response && <AnswerBar event={event} queued={writes.length > 0} />}
      >
        <Loaded query={query} skeleton={<RowsSkeleton rows={5} lines={2} />}>
          {() => <EventBody event={event} failed={failed} />}
        </Loaded>
      </Screen>
    </DayBeside>
  );
}
