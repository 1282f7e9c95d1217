export { ReportsScreen as default } from '@/features/report-desk/ReportsScreen'
