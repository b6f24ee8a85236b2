// The parts of react-hook-form that the forms use. The app's bundles hold only these.
export { get, useForm, useWatch } from 'react-hook-form';
export type { FieldErrors, FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
