export { Privacy as default } from '@/components/privacy/Privacy';
