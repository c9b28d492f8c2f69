export { HomeScreen as default } from '@/features/home/HomeScreen'
export { ErrorBoundary } from '@/navigation/DeadEnds'
