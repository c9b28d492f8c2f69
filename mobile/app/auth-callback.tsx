import { laterScreen } from '@/navigation/laterScreen'

export { ErrorBoundary } from '@/navigation/DeadEnds'
export default laterScreen('CallbackScreen')
