import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { WhenLoaded } from '../components/WhenLoaded';

/**
 * A component whose code stays out of launch. Unlike React.lazy, it can try again after a failed
 * download, and it isn't held back by the 300 ms for which Suspense keeps a fallback up.
 */
export function lazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
  renderFailure?: (props: Props, retry: () => void) => ReactNode,
) {
  let ready: { Component: ComponentType<Props> } | undefined;
  const load = async () => (ready ??= { Component: await importComponent() });

  function Lazy(props: Props) {
    const [state, setState] = useState<NonNullable<typeof ready> | 'loading' | 'failed'>(
      ready ?? 'loading',
    );
    useEffect(() => {
      if (state === 'loading') load().then(setState, () => setState('failed'));
    }, [state]);
    const retry = () => setState('loading');
    if (state === 'failed' && renderFailure) return renderFailure(props, retry);
    if (typeof state === 'string') return <WhenLoaded status={state} onRetry={retry} />;
    return <state.Component {...props} />;
  }
  return Lazy;
}
