import { expect, test } from '@jest/globals'
import { localeCodes } from '@tandem/i18n/locales'
import { execFileSync } from 'node:child_process'

/** What Expo's own tools would write into the native projects. It needs no platform SDK. */
function expoTool(command: string) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  return JSON.parse(execFileSync('npx', ['--no', '--', ...command.split(' '), '--json'], { env, encoding: 'utf8' }))
}

const config = expoTool('expo config --type introspect')
const { ios, android } = config._internal.modResults

test('the iOS app adopts scenes, without which the iOS 27 SDK stops it at launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1)
})

test('the iOS app says in each language why it asks for the camera, the microphone and photos', () => {
  const reasons = ['NSCameraUsageDescription', 'NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription']
  for (const reason of reasons) expect(ios.infoPlist[reason]).toContain('partner')
  for (const locale of localeCodes.filter((code) => code !== 'en'))
    expect(Object.keys(config.locales[locale].ios)).toEqual(reasons)
})

test('the Android app asks for no overlay or storage permission', () => {
  const permissions: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission']
  const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name'])
  expect(asked).toContain('android.permission.CAMERA')
  expect(asked.join()).not.toMatch(/SYSTEM_ALERT_WINDOW|STORAGE/)
})

test("the Android app is built without Google's barcode scanner", () => {
  const setting = { type: 'property', key: 'expo.camera.barcode-scanner-enabled', value: 'false' }
  expect(android.gradleProperties).toContainEqual(setting)
  // The prebuilt camera library would ignore that setting.
  const { configuration } = expoTool('expo-modules-autolinking resolve --platform android')
  expect(configuration.buildFromSource).toContain('expo-camera')
})

test('the apps can check for news in the background, and are not set up for push', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing')
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('remote-notification')
  expect(ios.entitlements).not.toHaveProperty('aps-environment')

  const removed = (name: string) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })
  const { application, 'uses-permission': permissions } = android.manifest.manifest
  expect(application[0].provider).toContainEqual(removed('com.google.firebase.provider.FirebaseInitProvider'))
  expect(permissions).toContainEqual(removed('com.google.android.c2dm.permission.RECEIVE'))
})
