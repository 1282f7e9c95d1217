export { EditSheetScreen as default } from '@/features/sheets/EditSheetScreen'
