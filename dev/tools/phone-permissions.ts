// Everything that the native projects may ask for. Plugins add permissions unasked, so the check
// fails on one too many as well as one too few.

export const IOS_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  // The share sheet saves a QR code's picture only with this.
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  // Stripe's SDK links these for its hardware readers. Tap to Pay never asks for them.
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSLocalNetworkUsageDescription',
];

export const IOS_BACKGROUND_MODES = ['fetch', 'location'];

export const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACTIVITY_RECOGNITION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'VIBRATE',
  'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
  // Asked for only up to Android 9, where the camera can't hand a photo over without it.
  'WRITE_EXTERNAL_STORAGE',
];
