import { dayOf, daysBetween } from '@turna/common/days';
import { labelOf } from '@turna/common/people';
import { View } from 'react-native';
import { Tag } from '../../../components/Labels';
import { FaceLink } from '../../../components/PersonLink';
import { Section } from '../../../components/Section';
import { ShortList } from '../../../components/ShortList';
import { Text } from '../../../components/Text';
import { useClock } from '../../../hooks/useClock';
import { mailText } from '../../../strings/mail';
import { followUpText } from '../../../strings/today';
import { DismissibleMail } from './DismissibleMail';

const LONG_WAIT_DAYS = 2;
const HIDDEN = { name: followUpText.hiddenRecipients, email: '' };

function othersIn(list, { from, to }) {
  if (list === 'toAnswer') return [from];
  return to.length > 0 ? to : [HIDDEN];
}

function FollowUpRow({ list, mail }) {
  const { today, timeZone } = useClock();
  const others = othersIn(list, mail);
  const days = daysBetween(dayOf(mail.receivedAt, timeZone), today);

  return (
    <DismissibleMail list={list} mail={mail} face={<FaceLink person={others[0]} size={36} />}>
      <View className="flex-1">
        <Text weight="medium" lines={1}>
          {others.map(labelOf).join(', ')}
        </Text>
        <Text size="caption" tone="textMuted" lines={1}>
          {mail.subject || mailText.noSubject}
        </Text>
      </View>
      <Tag hue={days >= LONG_WAIT_DAYS ? 'warning' : 'neutral'}>{followUpText.waited(days)}</Tag>
    </DismissibleMail>
  );
}

export function FollowUps({ toAnswer, awaited }) {
  const lists = Object.entries({ toAnswer, awaited }).filter(([, mails]) => mails.length > 0);
  if (lists.length === 0) return null;
  return (
    <View role="region" aria-label={followUpText.title}>
      <Section title={followUpText.title}>
        <View className="gap-3">
          {lists.map(([list, mails]) => (
            <ShortList key={list} label={followUpText[list]} items={mails} first={3}>
              {(mail) => <FollowUpRow key={mail.id} list={list} mail={mail} />}
            </ShortList>
          ))}
        </View>
      </Section>
    </View>
  );
}
