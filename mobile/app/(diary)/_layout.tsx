export { DiaryNavigator as default } from '@/components/frame/Navigator';
