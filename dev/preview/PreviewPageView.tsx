import Info from 'lucide-react-native/icons/info';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_SCRIPT } from '../../src/core/bridge/pageScript.generated';
import type { PageViewDelegate, PageViewProps } from '../../src/core/browser/PageView';
import { Banner } from '../../src/ui/Banner';
import { SPACING } from '../../src/ui/tokens';

type FrameWindow = Window & typeof globalThis;

/** Stands in for the web view in a desktop browser, where only same-origin pages are scriptable. */
export function PreviewPageView({ source, delegate }: PageViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isCrossOrigin, setIsCrossOrigin] = useState(false);

  useEffect(() => {
    const getWindow = (): FrameWindow | null => getFrameWindow(frameRef.current);
    return delegate.attachView({
      injectScript: (script) => void setTimeout(() => getWindow()?.eval(script)),
      goBack: () => getWindow()?.navigation.back(),
      goForward: () => getWindow()?.navigation.forward(),
      reload: () => frameRef.current?.setAttribute('src', getWindow()?.location.href ?? source.url),
      stopLoading: () => getWindow()?.stop(),
      requestFocus: () => frameRef.current?.contentWindow?.focus(),
    });
  }, [delegate, source]);

  useEffect(() => {
    if (source.html === undefined) frameRef.current?.setAttribute('src', source.url);
  }, [source]);

  function handleLoad(): void {
    const view = getFrameWindow(frameRef.current);
    if (view?.location.href === 'about:blank') return;
    setIsCrossOrigin(view === null);
    if (view) connectWindow(view, delegate);
    delegate.handleLoadProgress(1);
  }

  return (
    <View style={styles.container}>
      {isCrossOrigin && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon={Info}
            title="The preview can’t scan into this site"
            message="It reaches only the demo pages. On a phone, any site works."
          />
        </View>
      )}
      <iframe
        ref={frameRef}
        title="Page"
        srcDoc={source.html}
        onLoad={handleLoad}
        style={{ flex: 1, minHeight: 0, border: 0, background: 'white' }}
      />
    </View>
  );
}

function getFrameWindow(frame: HTMLIFrameElement | null): FrameWindow | null {
  return frame?.contentDocument?.defaultView ?? null;
}

function connectWindow(view: FrameWindow, delegate: PageViewDelegate): void {
  const { navigation } = view;
  const reportUrl = (): void => {
    const { canGoBack, canGoForward } = navigation;
    delegate.handleUrlChange({ url: view.location.href, canGoBack, canGoForward });
  };
  const postMessage = (data: string): void => {
    const senderUrl = view.location.href;
    setTimeout(() => delegate.handleMessage(data, senderUrl));
  };

  navigation.addEventListener('currententrychange', reportUrl);
  navigation.addEventListener('navigate', (event) => {
    if (!delegate.handleNavigationRequest({ url: event.destination.url })) event.preventDefault();
    else if (!event.destination.sameDocument && !event.downloadRequest)
      delegate.handleLoadProgress(0.5);
  });
  view.addEventListener('pointerdown', (event) => forwardTouch(view, event), true);
  Object.assign(view, { ReactNativeWebView: { postMessage } });
  view.eval(PAGE_SCRIPT);
  reportUrl();
}

/** A native web view reports each touch to its ancestors, which count the taps that exit kiosk mode. */
function forwardTouch({ frameElement }: FrameWindow, { clientX, clientY }: PointerEvent): void {
  if (!frameElement) return;
  const { left, top } = frameElement.getBoundingClientRect();
  const position = { pageX: left + clientX, pageY: top + clientY };
  // react-native-web's responder system listens on the document and expects a complete gesture.
  document.body.addEventListener('touchstart', (event) => event.stopPropagation(), { once: true });
  frameElement.dispatchEvent(Object.assign(new Event('touchstart', { bubbles: true }), position));
}

const styles = StyleSheet.create({ container: { flex: 1 }, banner: { padding: SPACING.md } });
