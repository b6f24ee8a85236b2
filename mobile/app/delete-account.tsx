export { DeleteAccountPage as default } from '@/components/account/deletion/DeleteAccountPage';
