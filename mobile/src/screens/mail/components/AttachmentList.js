import { formatSize } from '@turna/common/format';
import { isRasterImage } from '@turna/common/images';
import { useState } from 'react';
import { View } from 'react-native';
import { FileTile } from '../../../components/FileTile';
import { ImageViewer } from '../../../components/ImageViewer';
import { GroupLabel } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useOpenFile } from '../../../hooks/useOpenFile';
import { bodyText } from '../../../strings/mailBody';

const isOutlookPackage = ({ fileName, mimeType }) =>
  /^winmail\.dat$/i.test(fileName) || mimeType.endsWith('ms-tnef');

function Attachment({ attachment }) {
  const path = `/attachments/${attachment.id}`;
  const { open, status } = useOpenFile(path, attachment);
  const [viewing, setViewing] = useState(false);
  return (
    <>
      <FileTile
        file={attachment}
        status={status}
        onPress={isRasterImage(attachment) ? () => setViewing(true) : open}
      />
      {viewing && <ImageViewer path={path} file={attachment} onClose={() => setViewing(false)} />}
    </>
  );
}

export function AttachmentList({ attachments }) {
  if (attachments.length === 0) return null;
  const total = attachments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <View className="mt-2">
      <GroupLabel note={formatSize(total)}>{bodyText.attachments(attachments.length)}</GroupLabel>
      <View className="flex-row flex-wrap gap-2">
        {attachments.map((attachment) => (
          <Attachment key={attachment.id} attachment={attachment} />
        ))}
      </View>
      {attachments.some(isOutlookPackage) && (
        <Text size="caption" tone="textMuted" className="mt-2">
          {bodyText.winmail}
        </Text>
      )}
    </View>
  );
}
