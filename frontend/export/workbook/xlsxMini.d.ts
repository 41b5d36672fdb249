/** SheetJS's slim build: the same API without the legacy formats, 800 KB less bytecode. */
declare module 'xlsx/dist/xlsx.mini.min' {
  export * from 'xlsx';
}
