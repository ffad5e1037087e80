import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { LinkedText } from '../../../components/LinkedText';
import { Text } from '../../../components/Text';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useServices } from '../../../services/context';
import { messageText } from '../../../strings/mail';
import { useTheme } from '../../../theme/ThemeProvider';
import { mailPage } from '../mailPage';

function HtmlBody({ html }) {
  const { HtmlFrame } = useServices();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const page = useMemo(() => mailPage(html, colors), [html, colors]);
  return <HtmlFrame page={page} title={messageText.body} onLink={openLink} />;
}

export function MessageBody({ content: { bodyHtml, bodyText, remoteImageCount } }) {
  if (!bodyHtml)
    return (
      <LinkedText tone="textSoft" selectable>
        {bodyText}
      </LinkedText>
    );
  return (
    <>
      {remoteImageCount > 0 && (
        <View className="min-h-10 flex-row items-center gap-2 rounded-field border border-border bg-surface px-3">
          <Icon as={ImageOff} size={16} tone="textMuted" />
          <Text size="caption" tone="textMuted">
            {messageText.imagesBlocked}
          </Text>
        </View>
      )}
      <HtmlBody html={bodyHtml} />
    </>
  );
}
