export { AppFrame as default } from '@/components/frame/AppFrame';
export { CrashScreen as ErrorBoundary } from '@/components/common/CrashScreen';
