// Without Web Push a closed tab runs nothing, and a hidden one hears of news over its socket.

export function defineBackgroundCheck(): void {}
export async function startBackgroundChecks(): Promise<void> {}
export async function stopBackgroundChecks(): Promise<void> {}
