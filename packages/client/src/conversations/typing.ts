import type { Realtime } from '../realtime'
import { ignore } from '../serial-queue'
import { without, type ConversationsStore, type Typist } from './state'

const ANNOUNCE_EVERY_MS = 3000
const SHOWN_FOR_MS = 5000

export function createTyping(store: ConversationsStore, realtime: Realtime) {
  const expiries = new Map<string, ReturnType<typeof setTimeout>>()
  let announced = { conversationId: '', at: 0 }

  function change(conversationId: string, next: (typists: Typist[]) => Typist[]) {
    const { typists } = store.getState()
    const here = next(typists[conversationId] ?? [])
    store.setState({
      typists: here.length > 0 ? { ...typists, [conversationId]: here } : without(typists, conversationId),
    })
  }

  function hide(conversationId: string, userId: string) {
    const key = conversationId + userId
    clearTimeout(expiries.get(key))
    if (expiries.delete(key)) change(conversationId, (typists) => typists.filter((each) => each.userId !== userId))
  }

  return {
    hide,

    show(conversationId: string, typist: Typist) {
      const key = conversationId + typist.userId
      if (!expiries.has(key)) change(conversationId, (typists) => [...typists, typist])
      clearTimeout(expiries.get(key))
      expiries.set(
        key,
        setTimeout(() => hide(conversationId, typist.userId), SHOWN_FOR_MS),
      )
    },

    /** Call it on every keystroke; few reach the server. */
    announce(conversationId: string) {
      const isRecent = Math.abs(Date.now() - announced.at) < ANNOUNCE_EVERY_MS
      if (isRecent && announced.conversationId === conversationId) return
      announced = { conversationId, at: Date.now() }
      realtime.send('conversation:typing', { conversationId }).catch(ignore)
    },

    /** A sent message hides the sign on the other side, so the next keystroke has to show it again. */
    rearm() {
      announced = { conversationId: '', at: 0 }
    },

    stop: () => expiries.forEach((timer) => clearTimeout(timer)),
  }
}
