import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useLayoutEffect, useRef, type FunctionComponent, type ReactNode } from 'react';

type AnyProps = Record<string, unknown>;
type EventHandler = (...values: unknown[]) => unknown;

function isEventHandler(name: string, value: unknown): value is EventHandler {
  return typeof value === 'function' && name.startsWith('on');
}

function arePropsEqual(previousProps: AnyProps, nextProps: AnyProps): boolean {
  return Object.keys({ ...previousProps, ...nextProps }).every((name) =>
    isEventHandler(name, previousProps[name])
      ? isEventHandler(name, nextProps[name])
      : replaceEqualDeep(previousProps[name], nextProps[name]) === previousProps[name],
  );
}

/**
 * `memo` for a control or a list row. It compares props by value, so a reloaded but equal row does not render. A new
 * `on…` handler causes no render either: an event always calls the handler of the latest props.
 */
export function memoizeControl<Props extends object>(
  Component: FunctionComponent<Props>,
): (props: Props) => ReactNode {
  const MemoizedComponent = memo(Component as FunctionComponent<AnyProps>, arePropsEqual);
  return function MemoizedControl(props) {
    const latestPropsRef = useRef(props as AnyProps);
    useLayoutEffect(() => {
      latestPropsRef.current = props as AnyProps;
    });
    const forwardedProps = { ...props } as AnyProps;
    for (const name of Object.keys(forwardedProps)) {
      if (isEventHandler(name, forwardedProps[name]))
        forwardedProps[name] = (...values: unknown[]) =>
          (latestPropsRef.current[name] as EventHandler | undefined)?.(...values);
    }
    return <MemoizedComponent {...forwardedProps} />;
  };
}
