import { useEffect, useState } from 'react'
import { Text, type TextProps } from '@/components/Text'
import { formatCallTimer } from '../describe'
import { useCallState } from '../hooks'

export function CallClock(props: TextProps) {
  const connectedAt = useCallState((state) => state.connectedAt)
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 500)
    return () => clearInterval(timer)
  }, [])
  return (
    <Text role="timer" {...props}>
      {formatCallTimer(Math.max(Math.floor((now - (connectedAt ?? now)) / 1000), 0))}
    </Text>
  )
}
