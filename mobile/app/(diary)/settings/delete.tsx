export { DeleteMyData as default } from '@/components/account/deletion/DeleteMyData';
