import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PageViewProps } from '../../../src/core/browser/PageView';

/** What one mounted FakePageView was asked to do. */
export interface PageViewRecord {
  /** The handle's method names, in call order, except `injectScript`. */
  commands: string[];
  injectedScripts: string[];
}

/**
 * A web view for screen tests. Like the real one, it returns nothing from a script and emits no
 * event on request; a test emits events through `runtime.browser`. Find it with
 * `getByTestId('page-view')` and inspect it with `readPageView`.
 */
export function FakePageView(props: PageViewProps): ReactElement {
  const { delegate } = props;
  const [record] = useState<PageViewRecord>(() => ({ commands: [], injectedScripts: [] }));

  useEffect(() => {
    const recordCommand = (name: string) => () => void record.commands.push(name);
    return delegate.attachView({
      injectScript: (script) => void record.injectedScripts.push(script),
      goBack: recordCommand('goBack'),
      goForward: recordCommand('goForward'),
      reload: recordCommand('reload'),
      stopLoading: recordCommand('stopLoading'),
      requestFocus: recordCommand('requestFocus'),
    });
  }, [delegate, record]);

  return <View testID="page-view" {...{ getState: () => ({ ...props, record }) }} />;
}

/** `record` keeps its identity until the view is remounted. */
export function readPageView(element: {
  props: Record<string, unknown>;
}): PageViewProps & { record: PageViewRecord } {
  return (element.props.getState as () => PageViewProps & { record: PageViewRecord })();
}
