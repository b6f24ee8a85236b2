export { Privacy as default } from '@/components/account/Privacy';
