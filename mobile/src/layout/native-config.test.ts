import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

/** What `expo prebuild` would write. */
function generated(address: string) {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: `${__dirname}/../..`,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: address },
    },
  );
  return JSON.parse(String(json))._internal.modResults[Platform.OS];
}

if (Platform.OS === 'ios') {
  test('the iOS project asks for no remote push, and may refresh in the background', () => {
    const { entitlements, infoPlist } = generated('https://courts.example.com');
    expect(entitlements).toEqual({});
    expect(infoPlist.UIBackgroundModes).toContain('processing');
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBeFalsy();
  });
} else {
  test('the Android project backs nothing up, runs left to right and has a notification icon', () => {
    const { manifest } = generated('https://courts.example.com').manifest;
    const [application] = manifest.application;
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:supportsRtl': 'false',
      'android:usesCleartextTraffic': 'false',
    });
    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
    for (const name of ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']) {
      expect(manifest['uses-permission']).toContainEqual({
        $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
      });
    }
  });

  test('it allows plain HTTP only when built for such an address', () => {
    const [application] = generated('http://192.168.1.20:3000').manifest.manifest.application;
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });
}
