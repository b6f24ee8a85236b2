export { DoseGroupScreen as default } from '@/components/treatments/doses/DoseGroupScreen';
