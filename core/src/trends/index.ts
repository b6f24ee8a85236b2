export * from './chart';
export * from './course/dosesAtCount';
export { laneTable } from './course/lanes';
export * from './course/platelets';
export * from './geometry';
export * from './series';
export { CHART_TEXT_SIZE, type ChartLabel, type ChartPath, type Ink } from './shapes';
export * from './spans';
export * from './weeks';
