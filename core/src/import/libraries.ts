// The parts of these libraries that importing uses. The app's bundles hold only these.
export { strFromU8, strToU8, Unzip, UnzipInflate, zipSync } from 'fflate';
export { default as readXlsxFile } from 'read-excel-file/universal';
