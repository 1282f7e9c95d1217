declare module '*.ttf' {
  const asset: number
  export default asset
}

declare module '*.mp4' {
  const asset: number
  export default asset
}

// Paper's Babel plugin has no short cut for its themes, so importing them from the index would bundle every component.
declare module 'react-native-paper/lib/module/styles/themes' {
  export { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'
}
