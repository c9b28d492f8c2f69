export { OnboardingScreen as default } from '@/features/onboarding/OnboardingScreen'
export { ErrorBoundary } from '@/navigation/DeadEnds'
