export { NewPlanScreen as default } from '@/components/treatments/form/PlanFormScreens';
