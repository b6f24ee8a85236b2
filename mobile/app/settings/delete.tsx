export { DeleteMyData as default } from '@/components/deletion/DeleteMyData';
