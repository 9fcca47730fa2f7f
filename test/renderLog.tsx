import { type ComponentType, Profiler } from 'react';

const renderedIds = new Set<string>();

/** Wraps `Component` in React's Profiler, which logs each of its renders under `getId(props)`. */
export function withRenderLog<Props extends object>(
  Component: ComponentType<Props>,
  getId: (props: Props) => string,
) {
  return function ProfiledComponent(props: Props) {
    return (
      <Profiler id={getId(props)} onRender={(id) => renderedIds.add(id)}>
        <Component {...props} />
      </Profiler>
    );
  };
}

export function clearRenderLog(): void {
  renderedIds.clear();
}

/** The ids that have rendered since `clearRenderLog`, each once. */
export function getRenderedIds(): string[] {
  return [...renderedIds];
}
