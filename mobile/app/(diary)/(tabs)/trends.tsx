export { TrendsScreen as default } from '@/components/trends/TrendsScreen';
// Its own, because it is drawn unseen behind Today.
export { CrashScreen as ErrorBoundary } from '@/components/common/CrashScreen';
