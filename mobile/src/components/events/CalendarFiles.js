import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { ActivityIndicator, View } from 'react-native';
import { useImportCalendar } from '../../api/calendar/hooks';
import { useOpenFile } from '../../hooks/useOpenFile';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/context';
import { calendarFileText, calendarText } from '../../strings/calendar';
import { useTheme } from '../../theme/ThemeProvider';
import { CardList, CardRow } from '../Card';
import { GroupLabel } from '../Section';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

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
        <View>
          <GroupLabel>{calendarFileText.skipped(skipped.length)}</GroupLabel>
          <CardList>
            {skipped.map(({ title, cause }, index) => (
              <CardRow key={index} title={title} hint={cause} />
            ))}
          </CardList>
        </View>
      )}
    </Sheet>
  );
}

/** Bringing a calendar over from an .ics file, and taking it away as one. */
export function CalendarFiles() {
  const { pickFiles } = useServices();
  const { colors } = useTheme();
  const { showError } = useToast();
  const importing = useImportCalendar();
  const download = useOpenFile('/events/export', {
    fileName: 'takvim.ics',
    mimeType: 'text/calendar',
  });
  const spinner = <ActivityIndicator color={colors.accentText} />;

  async function pickAndImport() {
    const [picked] = await pickFiles('files');
    if (picked) await importing.mutateAsync(picked);
  }

  return (
    <View>
      <GroupLabel>{calendarText.title}</GroupLabel>
      <CardList>
        <CardRow
          icon={Upload}
          title={calendarFileText.import}
          hint={calendarFileText.importHint}
          disabled={importing.isPending}
          end={importing.isPending && spinner}
          onPress={() => pickAndImport().catch(showError)}
        />
        <CardRow
          icon={Download}
          title={calendarFileText.export}
          hint={calendarFileText.exportHint}
          end={download.opening && spinner}
          onPress={download.open}
        />
      </CardList>
      {importing.data && <ImportReport report={importing.data} onClose={importing.reset} />}
    </View>
  );
}
