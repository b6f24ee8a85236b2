// A browser's own elements take the same props. The library's wrappers slow the launch and every chart.
export const Path = 'path';
export const Svg = 'svg';
export const SvgText = 'text';
