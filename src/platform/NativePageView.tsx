import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import { PAGE_SCRIPT } from '../core/bridge/pageScript.generated';
import type { PageSource, PageViewProps } from '../core/browser/PageView';

// A URL outside this list would go to another app without reaching the navigation filter.
const ALL_ORIGINS = ['*'];
// iOS warns about an injected script whose result it cannot serialize.
const SERIALIZABLE_RESULT = '\n;true;';

// Selection menus and link previews lead to other apps. On iOS an empty `menuItems` equals the
// default and is never applied, so the items that leave the app are suppressed by name.
const KIOSK_PROPS: WebViewProps = {
  menuItems: [],
  suppressMenuItems: ['lookup', 'share', 'translate'],
};

export function NativePageView(props: PageViewProps): ReactElement {
  const { source, delegate, isKioskLocked, shouldAutoplayMedia } = props;
  const webViewRef = useRef<WebView>(null);
  const nativeSource = useNativeSource(source);
  const isAndroid = Platform.OS === 'android';

  useEffect(
    () =>
      delegate.attachView({
        injectScript: (script) =>
          webViewRef.current?.injectJavaScript(script + SERIALIZABLE_RESULT),
        goBack: () => webViewRef.current?.goBack(),
        goForward: () => webViewRef.current?.goForward(),
        reload: () => webViewRef.current?.reload(),
        stopLoading: () => webViewRef.current?.stopLoading(),
        requestFocus: () => webViewRef.current?.requestFocus(),
      }),
    [delegate],
  );

  return (
    <WebView
      ref={webViewRef}
      source={nativeSource}
      originWhitelist={ALL_ORIGINS}
      // On Android the first injection races the page, so the idempotent script is supplied twice.
      injectedJavaScriptBeforeContentLoaded={PAGE_SCRIPT + SERIALIZABLE_RESULT}
      injectedJavaScript={PAGE_SCRIPT + SERIALIZABLE_RESULT}
      onMessage={({ nativeEvent }) => delegate.handleMessage(nativeEvent.data, nativeEvent.url)}
      onShouldStartLoadWithRequest={(request) => delegate.handleNavigationRequest(request)}
      onOpenWindow={({ nativeEvent }) => delegate.handleNewWindow(nativeEvent.targetUrl)}
      onFileDownload={({ nativeEvent }) => delegate.handleDownload(nativeEvent.downloadUrl)}
      // Android emits this at commit; iOS emits it for a request that may still fail.
      onLoadStart={({ nativeEvent }) => isAndroid && delegate.handleUrlChange(nativeEvent)}
      onLoad={({ nativeEvent }) => delegate.handleUrlChange(nativeEvent)}
      onLoadProgress={({ nativeEvent }) => delegate.handleLoadProgress(nativeEvent.progress)}
      onError={({ nativeEvent: { url, description } }) =>
        delegate.handleLoadError({ url: isAndroid ? url : undefined, description })
      }
      onRenderProcessGone={() => delegate.handleRendererCrash()}
      onContentProcessDidTerminate={() => delegate.handleRendererCrash()}
      renderLoading={renderNothing}
      renderError={renderNothing}
      allowsBackForwardNavigationGestures
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={!shouldAutoplayMedia}
      mediaCapturePermissionGrantType="deny"
      {...(isKioskLocked && KIOSK_PROPS)}
    />
  );
}

/** The Browser screen draws progress and failures itself. */
function renderNothing(): ReactElement {
  return <></>;
}

/**
 * The native view ignores a source that equals the previous one, even after the page has moved
 * on. Stating the default method in every second source makes consecutive sources differ.
 */
function useNativeSource(source: PageSource): WebViewProps['source'] {
  const [latest, setLatest] = useState({ source, hasMethod: false });
  if (latest.source !== source) setLatest({ source, hasMethod: !latest.hasMethod });

  const { url, html } = latest.source;
  if (html !== undefined) return { html, baseUrl: url };
  return latest.hasMethod ? { uri: url, method: 'GET' } : { uri: url };
}
