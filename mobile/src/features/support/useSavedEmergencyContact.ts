import { DAY_MS } from '@tandem/domain/common/values'
import { useEffect, useState } from 'react'
import { useRead } from '@/hooks/useApi'

const AFTER_START_UP_MS = 3000

/** Puts the emergency contact among the device's saved reads, since it may first be needed offline. */
export function useSavedEmergencyContact(): void {
  const [enabled, setEnabled] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setEnabled(true), AFTER_START_UP_MS)
    return () => clearTimeout(timer)
  }, [])
  useRead('getEmergencyContact', {}, { enabled, staleTime: DAY_MS })
}
