export * from './chart';
export * from './dosesAtCount';
export * from './geometry';
export * from './lanes';
export * from './platelets';
export * from './series';
export { CHART_TEXT_SIZE, type ChartLabel, type ChartPath, type Ink } from './shapes';
export * from './spans';
export * from './weeks';
