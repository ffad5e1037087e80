import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { ActivityIndicator } from 'react-native';
import { useImportCalendar } from '../../../api/calendar/hooks';
import { useOpenFile } from '../../../hooks/useOpenFile';
import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/context';
import { calendarFileText } from '../../../strings/calendar';
import { useTheme } from '../../../theme/ThemeProvider';
import { CardRow } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { SettingGroup, SettingRow } from './SettingRow';

function ImportReport({ report: { imported, alreadyThere, skipped }, onClose }) {
  return (
    <Sheet
      title={calendarFileText.imported(imported)}
      subtitle={calendarFileText.nobodyTold}
      onClose={onClose}
    >
      {alreadyThere > 0 && (
        <Text tone="textSoft">{calendarFileText.alreadyThere(alreadyThere)}</Text>
      )}
      {skipped.length > 0 && (
        <SettingGroup title={calendarFileText.skipped(skipped.length)}>
          {skipped.map(({ title, cause }, index) => (
            <CardRow key={index} title={title} hint={cause} />
          ))}
        </SettingGroup>
      )}
    </Sheet>
  );
}

const Spinner = () => <ActivityIndicator color={useTheme().colors.accentText} />;

export function CalendarImport() {
  const { pickFiles } = useServices();
  const { showError } = useToast();
  const importing = useImportCalendar();

  async function pickAndImport() {
    const [picked] = await pickFiles('files');
    if (picked) await importing.mutateAsync(picked);
  }

  return (
    <>
      <SettingRow
        icon={Upload}
        title={calendarFileText.import}
        hint={calendarFileText.importHint}
        disabled={importing.isPending}
        end={importing.isPending && <Spinner />}
        onPress={() => pickAndImport().catch(showError)}
      />
      {importing.data && <ImportReport report={importing.data} onClose={importing.reset} />}
    </>
  );
}

export function CalendarExport() {
  const download = useOpenFile('/events/export', {
    fileName: 'takvim.ics',
    mimeType: 'text/calendar',
  });
  return (
    <SettingRow
      icon={Download}
      title={calendarFileText.export}
      hint={calendarFileText.exportHint}
      end={download.opening && <Spinner />}
      onPress={download.share}
    />
  );
}
