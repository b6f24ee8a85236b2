// Three invented diaries for tests and the docs' pictures. docs/development.md says what each is for.
export { TODAY, type SampleDiary } from './sample';
export { countsSpreadsheet, sixYears } from './sixYears';
export { twentySeconds } from './twentySeconds';
export { watchedChild } from './watchedChild';
