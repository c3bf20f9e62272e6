import { act } from 'react';
import { createRoot } from 'test-renderer';
import { expect, test, vi } from 'vitest';
import { memoizeControl } from './memoize-control';

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

function createControl() {
  const renderedProps = [];
  const Control = memoizeControl((props) => void renderedProps.push(props));
  const root = createRoot();
  return { renderedProps, renderControl: (props) => act(async () => root.render(<Control {...props} />)) };
}

test('equal values and a new handler cause no render, and an event calls the new handler', async () => {
  const { renderedProps, renderControl } = createControl();
  const [firstHandler, secondHandler] = [vi.fn(), vi.fn()];
  await renderControl({ unit: { vehicles: ['LF 20'] }, onPress: firstHandler });
  await renderControl({ unit: { vehicles: ['LF 20'] }, onPress: secondHandler });
  expect(renderedProps).toHaveLength(1);

  renderedProps[0].onPress('unit-1');
  expect(firstHandler).not.toHaveBeenCalled();
  expect(secondHandler).toHaveBeenCalledWith('unit-1');
});

test.each([
  ['a nested value changes', { unit: { crew: 8 } }, { unit: { crew: 7 } }],
  ['a prop is removed', { error: 'Required' }, {}],
  ['a handler is added', {}, { onPress() {} }],
  ['a handler is removed', { onPress() {} }, { onPress: undefined }],
  [
    'the handler of a nested element changes',
    { action: <a onClick={vi.fn()} /> },
    { action: <a onClick={vi.fn()} /> },
  ],
])('renders when %s', async (_description, previousProps, nextProps) => {
  const { renderedProps, renderControl } = createControl();
  await renderControl(previousProps);
  await renderControl(nextProps);
  expect(renderedProps).toHaveLength(2);
});
