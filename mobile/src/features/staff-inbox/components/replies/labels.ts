export { localeOptions, placeholderName } from '@/components/PlaceholderField'
