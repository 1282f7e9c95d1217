export const isTouchScreen = () => true

/** A phone makes no tap of a finger that is lifted after a long press. */
export function ignoreNextTap(): void {}
