export { OnboardingScreen as default } from '@/components/account/profile/OnboardingScreen';
