import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { TrackerList } from '../../../components/TrackerList';
import { commonText } from '../../../strings/common';
import { bodyText } from '../../../strings/mailBody';
import { privacyText } from '../../../strings/privacy';

function ImagesRow({ images: { loading, failedCount, show } }) {
  const idle = failedCount > 0 ? bodyText.imagesFailed(failedCount) : bodyText.imagesBlocked;
  return (
    <View className="min-h-11 flex-row items-center pl-3 pr-1">
      <Icon as={ImageOff} size={16} tone="textMuted" />
      <Text size="caption" tone="textMuted" aria-live="polite" className="ml-2 flex-1 py-1.5">
        {loading ? bodyText.imagesLoading : idle}
      </Text>
      {!loading && (
        <TextButton
          title={failedCount > 0 ? commonText.retry : bodyText.showImages}
          onPress={show}
        />
      )}
    </View>
  );
}

function TrackersRow({ trackers }) {
  const [open, setOpen] = useState(false);
  const title = privacyText.trackersBlocked(trackers.reduce((sum, { count }) => sum + count, 0));
  return (
    <>
      <Tap
        label={title}
        feedback="row"
        className="min-h-11 flex-row items-center gap-2 px-3"
        onPress={() => setOpen(true)}
      >
        <Icon as={ShieldCheck} size={16} tone="success" />
        <Text size="caption" tone="textMuted" className="flex-1">
          {title}
        </Text>
        <Icon as={ChevronRight} size={16} tone="textMuted" />
      </Tap>
      {open && (
        <Sheet title={title} icon={ShieldCheck} onClose={() => setOpen(false)}>
          <Text tone="textSoft">{bodyText.trackersExplained}</Text>
          <TrackerList trackers={trackers} />
        </Sheet>
      )}
    </>
  );
}

/** What was kept from loading, and the way to the images among it. */
export function BlockedBar({ images, trackers }) {
  if (!images.missing && trackers.length === 0) return null;
  return (
    <CardList>
      {images.missing && <ImagesRow images={images} />}
      {trackers.length > 0 && <TrackersRow trackers={trackers} />}
    </CardList>
  );
}
