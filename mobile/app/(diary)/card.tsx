export { MedicalCardScreen as default } from '@/components/share/card/MedicalCardScreen';
