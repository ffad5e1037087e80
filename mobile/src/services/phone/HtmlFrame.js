import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { WebView } from 'react-native-webview';

const MOST_RESTARTS = 3;

// The page's content policy stops its own scripts; the host's injected ones are not subject to it.
// Android may inject it twice, which would open each link twice.
const REPORTER = `(() => {
  if (window.reporting === true) return;
  window.reporting = true;
  const report = (news) => window.ReactNativeWebView.postMessage(JSON.stringify(news));
  const root = document.documentElement;
  new ResizeObserver(() => report({ height: root.offsetHeight })).observe(root);
  document.addEventListener('click', (event) => {
    const tapped = event.target.closest('a[href]') || event.target.closest('img');
    if (!tapped) return;
    event.preventDefault();
    report({ tapped: { href: tapped.getAttribute('href'), ...tapped.dataset } });
  });
  report({ loaded: true });
})(); true;`;

const settingStyle = (name, css) => `(() => {
  const sheet = document.head.querySelector('[data-name="${name}"]') || document.head.appendChild(document.createElement('style'));
  sheet.dataset.name = '${name}';
  sheet.textContent = ${JSON.stringify(css)};
})(); true;`;

// Android's WebView follows the system's text size by itself.
const textSizeStyle = (fontScale) =>
  Platform.OS === 'ios'
    ? `html { -webkit-text-size-adjust: ${Math.round(fontScale * 100)}%; }`
    : '';

const fontRule = ({ family, weight, uri }) =>
  `@font-face { font-family: ${family}; font-weight: ${weight}; src: url("${uri}"); }`;

function InjectedStyle({ webView, name, css }) {
  useEffect(() => {
    webView.current?.injectJavaScript(settingStyle(name, css));
  }, [webView, name, css]);
  return null;
}

export function HtmlFrame({ page, fonts, styles, title, onTap }) {
  const webView = useRef(null);
  const [height, setHeight] = useState(1);
  const [loads, setLoads] = useState(0);
  const [losses, setLosses] = useState(0);
  const textSize = textSizeStyle(useWindowDimensions().fontScale);
  const typeface = useMemo(() => fonts.map(fontRule).join(''), [fonts]);

  // The system ends a page's process when memory is short, which leaves the view blank for good.
  const startAfresh = () => setLosses((count) => Math.min(count + 1, MOST_RESTARTS));

  function hear({ nativeEvent }) {
    const news = JSON.parse(nativeEvent.data);
    if (news.height) setHeight(news.height);
    if (news.tapped) onTap(news.tapped);
    if (news.loaded) setLoads((count) => count + 1);
  }

  return (
    <View style={{ height }}>
      <WebView
        key={losses}
        ref={webView}
        accessibilityLabel={title}
        source={{ html: page }}
        // Addresses off this list would be opened by the library itself, without asking us.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        injectedJavaScript={REPORTER}
        onMessage={hear}
        onContentProcessDidTerminate={startAfresh}
        onRenderProcessGone={startAfresh}
        incognito
        autoManageStatusBarEnabled={false}
        scrollEnabled={false}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        fraudulentWebsiteWarningEnabled={false}
        style={{ backgroundColor: 'transparent' }}
      />
      {loads > 0 &&
        Object.entries({ ...styles, textSize, typeface }).map(([name, css]) => (
          <InjectedStyle key={`${loads} ${name}`} webView={webView} name={name} css={css} />
        ))}
    </View>
  );
}
