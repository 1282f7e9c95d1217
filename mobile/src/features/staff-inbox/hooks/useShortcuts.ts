import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect, useEffectEvent } from 'react'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { hasKeyboard, listenForKeys } from '../keyboard'

export const shortcutKeys = {
  next: ['j'],
  previous: ['k'],
  search: ['/'],
  draft: ['1', '2', '3'],
  advice: ['a'],
  reply: ['r'],
  note: ['n'],
  saved: ['s'],
  resolve: ['e'],
  followUp: ['f'],
  handOver: ['h'],
  help: ['?'],
}
type Shortcut = keyof typeof shortcutKeys
export const shortcuts = Object.keys(shortcutKeys) as Shortcut[]

/** Single keys get in the way of speech input, so a device can turn them off. */
export const useShortcutSetting = create(
  persist(() => ({ enabled: true }), { name: 'shortcuts', storage: createJSONStorage(() => AsyncStorage) }),
)

export const useHasShortcuts = () => useShortcutSetting(({ enabled }) => enabled) && hasKeyboard

/** A handler is told which of its shortcut's keys was pressed. */
export function useShortcuts(handlers: Partial<Record<Shortcut, (keyIndex: number) => unknown>>): void {
  const enabled = useHasShortcuts()
  const onKey = useEffectEvent((key: string) => {
    const shortcut = shortcuts.find((each) => handlers[each] && shortcutKeys[each].includes(key))
    if (shortcut) handlers[shortcut]?.(shortcutKeys[shortcut].indexOf(key))
    return shortcut !== undefined
  })
  useEffect(() => (enabled ? listenForKeys((key) => onKey(key)) : undefined), [enabled])
}
