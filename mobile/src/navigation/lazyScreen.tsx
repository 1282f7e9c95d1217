import * as screens from './lazyScreens'

/** A phone has the whole app on it, and evaluates a module when it is first used. */
export function usePreloadedScreens(): void {}

export const lazyScreen = (name: keyof typeof screens) =>
  function LazyScreen() {
    const Loaded = screens[name]
    return <Loaded />
  }
