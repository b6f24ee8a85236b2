export { DeleteAccountPage as default } from '@/components/deletion/DeleteAccountPage';
