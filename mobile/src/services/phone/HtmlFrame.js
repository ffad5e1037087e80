import { useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

// The page's content policy stops its own scripts; the host's injected one is not subject to it.
const REPORT_HEIGHT = `
  new ResizeObserver(() => {
    window.ReactNativeWebView.postMessage(String(document.documentElement.offsetHeight));
  }).observe(document.documentElement);
  true;`;

export function HtmlFrame({ page, title, onLink }) {
  const [height, setHeight] = useState(1);

  function staysOnPage({ url }) {
    if (url.startsWith('about:blank')) return true;
    onLink(url);
    return false;
  }

  return (
    <View style={{ height }}>
      <WebView
        accessibilityLabel={title}
        source={{ html: page }}
        // Addresses off this list would be opened by the library itself, without asking us.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={staysOnPage}
        injectedJavaScript={REPORT_HEIGHT}
        onMessage={({ nativeEvent }) => setHeight(Number(nativeEvent.data))}
        incognito
        scrollEnabled={false}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        fraudulentWebsiteWarningEnabled={false}
        style={{ backgroundColor: 'transparent' }}
      />
    </View>
  );
}
