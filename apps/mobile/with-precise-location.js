const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PRECISE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

/**
 * Stripe Terminal's own manifest asks for precise location only up to Android 11. Merged into ours,
 * that limit would take GPS away from drive detection on every newer phone.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PRECISE_LOCATION),
      { $: { 'android:name': PRECISE_LOCATION, 'tools:remove': 'android:maxSdkVersion' } },
    ];
    return mod;
  });
