import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { TabHeader } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { SearchButton } from '../../../components/SearchField';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useDetail } from '../../../hooks/useDetail';
import { useLayout } from '../../../hooks/useLayout';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { folderText, mailText, searchText } from '../../../strings/mail';
import { FolderSheet } from './FolderSheet';

const SHORT_NAME = 13;

/** The folder switch, the way to a new mail and the way to search. The children are further actions. */
export function FolderHeader({ folder, children }) {
  const navigation = useNavigation();
  const { openDetail } = useDetail();
  const [switching, setSwitching] = useState(false);
  const { wide, roomy } = useLayout();
  const fitsLarge = folder.name.length <= SHORT_NAME && (roomy || !wide);
  const compose = () => navigation.push('Compose');
  const search = (params) => openDetail('MailSearch', params);
  useShortcuts({ c: compose, '/': search, g: () => setSwitching(true) }, { under: 'Message' });

  const folderSwitch = (
    <Tap
      label={mailText.switchFolder(folder.name)}
      className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-thumb"
      onPress={() => setSwitching(true)}
    >
      <Text size={fitsLarge ? 'display' : 'title'} lines={1} className="shrink">
        {folder.name}
      </Text>
      <Icon as={ChevronDown} tone="textMuted" />
    </Tap>
  );

  return (
    <>
      <TabHeader title={folderSwitch}>
        {children}
        <IconButton kind="primary" icon={SquarePen} label={mailText.compose} onPress={compose} />
      </TabHeader>
      <View className="px-4">
        <SearchButton label={searchText.field} onPress={() => search()} />
      </View>
      {switching && (
        <FolderSheet
          title={mailText.folders}
          currentId={folder.id}
          extra={{ title: folderText.starred, icon: Star, run: () => search({ flagged: '1' }) }}
          onChoose={({ id }) => navigation.setParams({ folderId: id })}
          onClose={() => setSwitching(false)}
        />
      )}
    </>
  );
}
