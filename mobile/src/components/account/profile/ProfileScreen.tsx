import type { ReactElement } from 'react';
import { saveProfile } from '@/stores/diary';
import { FormScreen } from '@/components/common/form/FormScreen';
import { showSaved } from '@/components/common/toast';
import { MedicalDetailsFields } from './MedicalDetailsFields';
import { ProfileFields, useProfileForm } from './ProfileFields';

export function ProfileScreen(): ReactElement {
  const form = useProfileForm(async (fields, base) => {
    await saveProfile(fields, base);
    showSaved('Profile saved');
  });
  return (
    <FormScreen title="Profile" form={form}>
      <ProfileFields withMonth form={form} />
      <MedicalDetailsFields form={form} />
    </FormScreen>
  );
}
