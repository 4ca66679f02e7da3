import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivityService } from '../../../src/services/device/createConnectivityService';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

jest.useFakeTimers();

function getReportedStates(networkTypes: string[], backgroundDurationMs = 0) {
  const listener = jest.fn();
  createConnectivityService().onChange(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const type of networkTypes) {
    emitState({ type, isConnected: type === 'unknown' ? null : type !== 'none' } as NetInfoState);
  }
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  emitAppState('background');
  jest.advanceTimersByTime(backgroundDurationMs);
  emitAppState('active');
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

test('reports a resumption after a suspension, unless the device is offline', () => {
  expect(getReportedStates(['wifi'], 60_000)).toEqual([true]);
  expect(getReportedStates(['none'], 60_000)).toEqual([false]);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(2);
});

test('turns the third-party reachability check off', () => {
  createConnectivityService();
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
