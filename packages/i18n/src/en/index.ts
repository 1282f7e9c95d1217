export * from './grammar'
export * from './names'
