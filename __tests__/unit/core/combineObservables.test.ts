import { noop } from 'es-toolkit';
import { combineObservables, type Observable } from '../../../src/api/core/observe';

const METADATA = { fromCache: false, hasPendingWrites: false };

test('a failed part is not emitted again when another part changes', () => {
  const listeners: Parameters<Observable<string>>[] = [];
  const observePart: Observable<string> = (...callbacks) => {
    listeners.push(callbacks);
    return noop;
  };
  const [onValue, onError] = [jest.fn(), jest.fn()];
  combineObservables([observePart, observePart])(onValue, onError);
  const [[emitFirst, failFirst], [emitSecond]] = [listeners[0]!, listeners[1]!];

  emitFirst(['a'], METADATA);
  emitSecond(['b'], METADATA);
  failFirst('denied');
  emitSecond(['c'], METADATA);
  expect(onValue.mock.calls).toEqual([[['a', 'b'], METADATA]]);
  expect(onError.mock.calls).toEqual([['denied']]);
});
