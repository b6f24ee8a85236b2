import type { ProfileFields } from './profile';

/** As a partial date: `2019` or `2019-03`. */
export function diagnosisDate({
  diagnosisYear: year,
  diagnosisMonth: month,
}: Pick<ProfileFields, 'diagnosisYear' | 'diagnosisMonth'>): string | undefined {
  return year && month ? `${year}-${String(month).padStart(2, '0')}` : year?.toString();
}
