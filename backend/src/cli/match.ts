import type { Command } from 'commander'

export function registerMatch(_program: Command): void {}
