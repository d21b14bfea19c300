import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

/** Reminders are local, and a free Apple team can't sign an app that asks for remote push. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withAndroidLimits: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      // The grid is drawn from left to right.
      'android:supportsRtl': 'false',
      'android:usesCleartextTraffic': String(/^http:/i.test(process.env.EXPO_PUBLIC_API_URL ?? '')),
    });
    return mod;
  });

/** What `app.json` can't say. */
export default function appConfig({ config }: ConfigContext): ExpoConfig {
  return withoutRemotePush(withAndroidLimits(config as ExpoConfig));
}
