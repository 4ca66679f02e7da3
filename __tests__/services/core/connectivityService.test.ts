import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivityService } from '../../../src/services/device/createConnectivityService';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function getReportedStates(networkTypes: string[]) {
  const listener = jest.fn();
  createConnectivityService().onChange(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const type of networkTypes) {
    emitState({ type, isConnected: type === 'unknown' ? null : type !== 'none' } as NetInfoState);
  }
  return listener.mock.calls.flat();
}

test('reports a switched, lost or regained network, but not the initial or a repeated one', () => {
  expect(getReportedStates(['unknown', 'wifi', 'wifi', 'cellular', 'none', 'wifi'])).toEqual([
    true,
    false,
    true,
  ]);
});

test('reports a launch without a network', () => {
  expect(getReportedStates(['none'])).toEqual([false]);
});

test('turns the third-party reachability check off', () => {
  createConnectivityService();
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
