export * from './mail'
export * from './refusals'
