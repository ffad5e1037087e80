import Ban from 'lucide-react-native/icons/ban';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { usePrivacyReport } from '../../api/privacy/hooks';
import { CardList, CardRow } from '../../components/Card';
import { Halo } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { FormScroll, Screen } from '../../components/Screen';
import { GroupLabel } from '../../components/Section';
import { RowsSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { TrackerList } from '../../components/TrackerList';
import { privacyText as text } from '../../strings/privacy';

const Facts = ({ label, children }) => (
  <View>
    <GroupLabel>{label}</GroupLabel>
    <CardList>{children}</CardList>
  </View>
);

function Report({ report: { trackerCount, trackers, assistant } }) {
  return (
    <>
      <View className="items-center gap-1.5">
        <Halo icon={ShieldCheck} size={64} />
        <Text size="title" className="text-center">
          {trackerCount > 0 ? text.trackersBlocked(trackerCount) : text.noTrackers}
        </Text>
        <Text size="secondary" tone="textMuted" className="max-w-sm text-center">
          {text.trackersHint}
        </Text>
      </View>
      {trackers.length > 0 && (
        <View>
          <GroupLabel>{text.mostFrequent}</GroupLabel>
          <TrackerList trackers={trackers} />
        </View>
      )}
      <Facts label={text.assistant}>
        <CardRow icon={Sparkles} hue="accent" {...text.engines[assistant]} />
      </Facts>
    </>
  );
}

export function PrivacyScreen() {
  const query = usePrivacyReport();
  return (
    <Screen header={<Header title={text.title} />}>
      <FormScroll tabIndex={0}>
        <Loaded query={query} skeleton={<RowsSkeleton rows={3} />}>
          {(report) => <Report report={report} />}
        </Loaded>
        <Facts label={text.storage}>
          <CardRow icon={Server} hue="blue" title={text.onServer} hint={text.onServerHint} />
          <CardRow icon={Smartphone} hue="violet" title={text.onDevice} hint={text.onDeviceHint} />
        </Facts>
        <Facts label={text.others}>
          <CardRow icon={Mail} hue="success" title={text.senders} hint={text.sendersHint} />
          <CardRow icon={Link} hue="success" title={text.sites} hint={text.sitesHint} />
          <CardRow icon={Ban} hue="success" title={text.makers} hint={text.makersHint} />
        </Facts>
      </FormScroll>
    </Screen>
  );
}
