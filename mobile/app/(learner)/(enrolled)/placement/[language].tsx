export { PlacementScreen as default } from '@/features/placement/PlacementScreen'
