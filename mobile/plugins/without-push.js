const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins')

// expo-notifications sets up push, and the app uses only local notifications. Plugins change the native projects in
// reverse order, so this one is listed first in app.json.

const removed = (name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })

function withoutPushEntitlement(config) {
  delete config.modResults['aps-environment']
  return config
}

/** Firebase is linked, but without this provider it never starts. */
function withoutFirebase(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults)
  const provider = 'com.google.firebase.provider.FirebaseInitProvider'
  const others = application.provider?.filter(({ $ }) => $['android:name'] !== provider) ?? []
  application.provider = [...others, removed(provider)]
  AndroidConfig.Manifest.ensureToolsAvailable(config.modResults)
  return config
}

module.exports = (config) => withAndroidManifest(withEntitlementsPlist(config, withoutPushEntitlement), withoutFirebase)
