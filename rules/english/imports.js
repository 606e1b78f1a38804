export const imports = {
  too_many_rows: 'A file can have at most 20,000 rows',
  too_many_columns: 'A file can have at most 500 columns',
  long_cell: 'A cell can have at most 32,767 characters',
  large_workbook: 'This workbook is too large once it is unpacked. Save the sheet as CSV',
  unreadable_file: 'This file could not be read. Save it as CSV UTF-8 or as an .xlsx workbook',
  unknown_column: 'Leave a column blank, or name one of: {{names}}',
  file_has_problems: 'Nothing was imported, because the file has problems',
};
