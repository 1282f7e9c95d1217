export { NewSheetScreen as default } from '@/features/sheets/EditSheetScreen'
