import { sumBy } from 'es-toolkit';
import { CallMeter } from '../../../dev/firestoreProxy/CallMeter';
import { UsageLedger } from '../../../dev/firestoreProxy/UsageLedger';

const AUTHORIZATION = `Bearer e30.${Buffer.from('{"sub":"member"}').toString('base64url')}.`;
const POSTS_QUERY = { structuredQuery: { from: [{ collectionId: 'posts' }] } };

function createMeter() {
  const ledger = new UsageLedger();
  const meter = new CallMeter(ledger, AUTHORIZATION);
  function sendSnapshot(targetId: number, versions: Record<string, string>) {
    const targetIds = [targetId];
    meter.handleResponse({ targetChange: { targetChangeType: 'RESET', targetIds } });
    for (const [name, updateTime] of Object.entries(versions))
      meter.handleResponse({ documentChange: { document: { name, updateTime }, targetIds } });
    meter.handleResponse({ targetChange: { targetChangeType: 'CURRENT', targetIds } });
    meter.handleResponse({ targetChange: {} });
  }
  const countReads = () => sumBy(Object.values(ledger.getReport().rows), (row) => row.readCount);
  return { ledger, meter, sendSnapshot, countReads };
}

test.each([
  ['0', 2],
  ['1000', 2],
  ['1001', 3],
])('a count of %s entries costs %i reads with its look-up', (integerValue, expectedCount) => {
  const { meter, countReads } = createMeter();
  meter.handleRequest({ structuredAggregationQuery: POSTS_QUERY });
  meter.handleResponse({ result: { aggregateFields: { count: { integerValue } } } });
  expect(countReads()).toBe(expectedCount);
});

test('a change of the account repeats the look-ups of the other listeners', () => {
  const { meter, sendSnapshot, countReads } = createMeter();
  meter.handleRequest({ addTarget: { targetId: 2, documents: { documents: ['accounts/a'] } } });
  meter.handleRequest({ addTarget: { targetId: 4, query: POSTS_QUERY } });
  sendSnapshot(2, { 'accounts/a': 'first' });
  sendSnapshot(4, {});
  expect(countReads()).toBe(1 + 2);
  sendSnapshot(2, { 'accounts/a': 'second' });
  expect(countReads()).toBe(1 + 2 + 1 + 1);
});

test('counts a listener that reuses a target id before its removal is confirmed', () => {
  const { ledger, meter, sendSnapshot, countReads } = createMeter();
  const request = { addTarget: { targetId: 2, query: POSTS_QUERY } };
  meter.handleRequest(request);
  sendSnapshot(2, {});
  meter.handleRequest({ removeTarget: 2 });
  meter.handleRequest(request);
  meter.handleResponse({ targetChange: { targetChangeType: 'REMOVE', targetIds: [2] } });
  expect(ledger.getReport().loadingCallers).toEqual(['member']);
  sendSnapshot(2, { 'posts/a': 'first', 'posts/b': 'first' });
  expect([countReads(), ledger.getReport().loadingCallers]).toEqual([2 + 3, []]);
});
