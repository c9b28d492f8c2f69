export { NotFoundScreen as default } from '@/navigation/DeadEnds'
