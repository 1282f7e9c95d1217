export { ReportsScreen as default } from '@/features/staff-reports/ReportsScreen'
