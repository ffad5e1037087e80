import ContactRound from 'lucide-react-native/icons/contact-round';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useImportContacts } from '../../api/contacts/importing';
import { Button } from '../../components/Button';
import { CardList, CardRow } from '../../components/Card';
import { DropTarget } from '../../components/DropTarget';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Footnote } from '../../components/Labels';
import { FormScroll, Screen } from '../../components/Screen';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/context';
import { selectOnline } from '../../store/connection';
import { importText } from '../../strings/contacts';
import { ImportResult } from './components/ImportResult';
import { ShareSwitch } from './components/ShareSwitch';

function FileChoice({ busy, shared, onShare, onChosen }) {
  const { pickFiles } = useServices();
  const { showError } = useToast();
  const online = useSelector(selectOnline);
  const pick = () =>
    pickFiles('files').then((files) => files.length > 0 && onChosen(files), showError);

  return (
    <>
      <View>
        <EmptyState icon={FileUp} title={importText.lead} hint={importText.promise} />
        <CardList>
          <CardRow
            icon={ContactRound}
            hue="violet"
            title={importText.cards}
            hint={importText.cardsHint}
          />
          <CardRow
            icon={FileSpreadsheet}
            hue="success"
            title={importText.tables}
            hint={importText.tablesHint}
          />
        </CardList>
      </View>
      <ShareSwitch hint={importText.shareHint} on={shared} disabled={busy} onChange={onShare} />
      <Button title={importText.pick} busy={busy} disabled={!online} onPress={pick} />
      {!online && <Footnote icon={WifiOff}>{importText.needsConnection}</Footnote>}
    </>
  );
}

export function ContactImportScreen({ navigation }) {
  const { data: outcomes, mutate, isPending, reset } = useImportContacts();
  const [shared, setShared] = useState(false);
  const start = (files) => mutate({ files, shared });
  const footer = outcomes && (
    <View className="w-full max-w-[528px] flex-row gap-3 self-center">
      <Button kind="secondary" title={importText.another} className="flex-1" onPress={reset} />
      <Button title={importText.done} className="flex-1" onPress={() => navigation.goBack()} />
    </View>
  );

  return (
    <Screen header={<Header title={importText.title} />} footer={footer}>
      {/* The result holds no control by which a keyboard could scroll it. */}
      <FormScroll tabIndex={outcomes && 0}>
        {outcomes ? (
          <ImportResult outcomes={outcomes} />
        ) : (
          <FileChoice busy={isPending} shared={shared} onShare={setShared} onChosen={start} />
        )}
      </FormScroll>
      {!isPending && <DropTarget onDrop={start} />}
    </Screen>
  );
}
