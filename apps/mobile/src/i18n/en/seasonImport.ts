export const seasonImport = {
  title: "Import a season",
  introduction:
    "One row per tournament, with its date, time, name, format and entry fee. You check them all before anything is announced.",
  file: {
    section: "File",
    choose: "Choose a CSV or Excel file",
    limits: "Up to 500 rows and 1 MB",
    template: "Download the template"
  },
  submit: "Check the file",
  preview: {
    title: "Check the season",
    valid_one: "{{count}} ready",
    valid_other: "{{count}} ready",
    duplicate_one: "{{count}} already announced",
    duplicate_other: "{{count}} already announced",
    invalid_one: "{{count}} to correct",
    invalid_other: "{{count}} to correct",
    invalidHint:
      "Rows with a problem are left out. Correct them and import the file again: nothing is announced twice.",
    ignoredColumns: "Columns not imported: {{columns}}",
    dateOrder: "In this file, 05/06 means",
    day_first: "5 June",
    month_first: "6 May",
    row: "Row {{rowNumber}}",
    alreadyAnnounced: "Already announced",
    submit_zero: "Nothing to announce",
    submit_one: "Announce {{count}} tournament",
    submit_other: "Announce {{count}} tournaments"
  },
  result: {
    title_zero: "No new tournament",
    title_one: "{{count}} tournament announced",
    title_other: "{{count}} tournaments announced",
    message: "Your season is on the map and in your agenda. Edit a tournament to add its poster.",
    invalid_one: "{{count}} row was left out. Correct it and import the file again.",
    invalid_other: "{{count}} rows were left out. Correct them and import the file again.",
    openAgenda: "See my agenda"
  },
  columns: {
    date: "Date",
    time: "Time",
    name: "Name",
    format: "Format",
    category: "Category",
    entryFee: "Entry fee",
    entryFeeUnit: "Unit",
    description: "Description"
  },
  problem: "{{column}}: {{message}}",
  problems: {
    missing: "this cell is empty.",
    ambiguous: "“{{value}}” can be read in two ways.",
    ambiguousDate: "in “{{value}}”, the day and the month look swapped. Spell out the month.",
    too_long: "this text is too long.",
    year_missing: "“{{value}}” has no year.",
    weekday_mismatch: "in “{{value}}”, the weekday does not match the date.",
    start_too_soon: "“{{value}}” is past, or less than 15 minutes away.",
    start_too_far: "“{{value}}” is more than a year away.",
    fee_too_high: "“{{value}}” is over the limit of €500 or its worth.",
    currency_mismatch: "“{{value}}” is not in the currency of the pitch’s country.",
    extra_cells: "This row has more cells than there are column titles."
  },
  invalidValues: {
    date: "“{{value}}” is not a valid date.",
    time: "“{{value}}” is not a time. Write it like 14:30.",
    name: "“{{value}}” contains characters that cannot be shown.",
    format: "“{{value}}” is not singles, doubles, triples, mêlée or other.",
    category: "“{{value}}” is not open, women, veterans, youth, mixed or other.",
    entryFee: "“{{value}}” is not an amount. Write it like 7.50, or “free”.",
    entryFeeUnit: "“{{value}}” is neither “per team” nor “per player”.",
    description: "this text contains characters that cannot be shown."
  },
  // Includes the API's error codes for a file that is refused as a whole.
  fileErrors: {
    file_required: "Choose the file of your season.",
    season_file_too_large: "This file is over 1 MB. Keep only the sheet of tournaments, or save it as CSV.",
    season_too_many_rows: "This file has more than 500 rows. Split it in two.",
    season_file_unreadable: "This file cannot be read. Save it as CSV or as an Excel workbook (.xlsx).",
    season_file_empty: "This file lists no tournament.",
    season_several_sheets: "Several sheets list tournaments. Keep one sheet per file.",
    season_columns_missing: "These column titles are missing: {{columns}}.",
    season_columns_repeated: "These columns appear more than once: {{columns}}."
  }
};
