export { GroupTimeScreen as default } from '@/components/treatments/doses/GroupTimeScreen';
