export { TabFrame as default } from '@/components/frame/TabFrame';
