export { SheetScreen as default } from '@/features/sheets/SheetScreen'
