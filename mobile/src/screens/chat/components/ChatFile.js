import { hasThumbnail } from '@turna/common/chat/rules';
import { Image, View } from 'react-native';
import { useFileImage } from '../../../api/images';
import { useUploadProgress } from '../../../api/uploads/hooks';
import { FileTile } from '../../../components/FileTile';
import { Tap } from '../../../components/Tap';
import { useOpenFile } from '../../../hooks/useOpenFile';
import { fileText } from '../../../strings/files';
import { usePane } from '../hooks/pane';

function Download({ path, file, onHold }) {
  const { open, status } = useOpenFile(path, file);
  return <FileTile file={file} status={status} onPress={open} onLongPress={onHold} />;
}

/** One size for all, so that the list does not move as pictures arrive. */
function Photo({ path, file, onHold }) {
  const { data: uri, error } = useFileImage(`${path}/thumbnail`);
  const { viewPhoto } = usePane();
  if (error && !uri) return <Download path={path} file={file} onHold={onHold} />;
  return (
    <View className="-mx-1">
      <Tap
        label={file.fileName}
        className="h-44 w-60 max-w-full overflow-hidden rounded-thumb bg-raised"
        onPress={() => viewPhoto({ path, file })}
        onLongPress={onHold}
      >
        {uri && <Image source={{ uri }} className="flex-1" />}
      </Tap>
    </View>
  );
}

function Unsent({ file, onHold }) {
  const share = useUploadProgress(file.id);
  const status = share < 1 && fileText.uploading(share);
  return <FileTile file={file} status={status} onPress={onHold} />;
}

export function ChatFile({ file, message }) {
  const { openSheet } = usePane();
  const onHold = () => openSheet('actions', message);
  if (message.position === null) return <Unsent file={file} onHold={onHold} />;
  const Sent = hasThumbnail(file) ? Photo : Download;
  return <Sent path={`/chat/files/${file.id}`} file={file} onHold={onHold} />;
}
