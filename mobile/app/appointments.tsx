export { AppointmentsScreen as default } from '@/components/appointments/AppointmentsScreen';
