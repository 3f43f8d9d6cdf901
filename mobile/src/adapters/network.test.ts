import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function collectReports(states: (boolean | null)[]) {
  const reports: boolean[] = [];
  createNetwork().subscribe((isConnected) => reports.push(isConnected));
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  states.forEach((isConnected) => emitState({ isConnected }));
  return reports;
}

test('only changes of connectivity are reported', () => {
  expect(collectReports([true, true, false, false, true])).toEqual([true, false, true]);
});

test('an unknown state counts as connected', () => {
  expect(collectReports([null])).toEqual([true]);
});

test('no third-party address is polled', () => {
  createNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
