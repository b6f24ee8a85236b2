export { DiaryScreen as default } from '@/components/diary/DiaryScreen';
// Its own, because it is drawn unseen behind Today.
export { CrashScreen as ErrorBoundary } from '@/components/common/CrashScreen';
