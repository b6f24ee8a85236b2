import type { ReactElement } from 'react';
import { Row } from '@/components/common/Row';
import { linkTo } from '@/hooks/navigation';

export function MedicalCardRow(): ReactElement {
  return (
    <Row
      icon="id-card-outline"
      title="Medical card"
      detail="For an emergency or a school"
      onPress={linkTo('/card')}
    />
  );
}
