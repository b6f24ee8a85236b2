export { OnboardingScreen as default } from '@/components/welcome/OnboardingScreen';
