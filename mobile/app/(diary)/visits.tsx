// Not `appointments`: in a browser the router would take its first letters for the base path, `/app`.
export { AppointmentsScreen as default } from '@/components/diary/appointments/AppointmentsScreen';
