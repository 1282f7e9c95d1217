import { useState } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'

/** While its content overflows it takes the focus, so that a keyboard can scroll text that holds no control. */
export function Scroller(props: Omit<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'style'>) {
  const [height, setHeight] = useState(Infinity)
  const [contentHeight, setContentHeight] = useState(0)
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={contentHeight > height + 1 ? 0 : undefined}
      style={{ outlineOffset: -2 }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, measured) => setContentHeight(measured)}
      {...props}
    />
  )
}
