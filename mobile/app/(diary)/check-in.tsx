export { CheckInScreen as default } from '@/components/today/checkIn/CheckInScreen';
