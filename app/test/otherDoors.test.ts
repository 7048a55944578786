import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import { openOfficialUrl } from '../src/services/links';
import { watchConnection } from '../src/services/network';

// Both libraries are stubs: nothing in this file opens a connection.
jest.mock('../src/services/api', () => ({ backendOrigin: () => mockOrigin }));
let mockOrigin;

test.each(['https://backend.test', undefined])(
  'with the backend %s, the connection is checked against no other host',
  (origin) => {
    mockOrigin = origin;
    watchConnection(() => undefined);
    const [settings] = NetInfo.configure.mock.lastCall;
    expect(settings.useNativeReachability).toBe(false);
    expect(settings.reachabilityShouldRun() && settings.reachabilityUrl).toBe(origin ? `${origin}/health` : false);
  },
);

test('only an official address is handed to the browser', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await expect(openOfficialUrl('https://uscis.gov.example.com/')).rejects.toThrow();
  await openOfficialUrl('https://www.uscis.gov/');
  expect(open.mock.calls).toEqual([['https://www.uscis.gov/']]);
});
