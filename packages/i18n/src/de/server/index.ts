export * from './refusals'
