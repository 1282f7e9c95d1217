export { SignUpScreen as default } from '@/features/onboarding/SignUpScreen'
