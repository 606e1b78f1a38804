// The command line's words. The app words the same codes in its own languages.

/** `priceIdr` is "price", `fullName` "full name" and `contains_milk` "contains milk". */
export const inWords = (key) =>
  key
    .replace(/Idr$/, '')
    .replace(/_|(?=[A-Z])/g, ' ')
    .toLowerCase();

const grouped = (number) => number.toLocaleString('en');

export const PROBLEMS = {
  no_rows: () => 'there are no rows to import',
  missing_column: ({ field }) =>
    `no column is headed “${inWords(field)}”, or anything known to mean it`,
  repeated_column: ({ field }) => `more than one column gives the ${inWords(field)}; keep one`,
  bad_quote: () => 'a quotation mark is not closed',
  extra_cells: () => 'it has more cells than the headings; put quotes round text with a separator',
  empty: () => 'this can’t be empty',
  too_long: ({ most }) => `this can have at most ${grouped(most)} characters`,
  spreadsheet_error: ({ value }) => `“${value}” is a spreadsheet error`,
  lost_digits: ({ value }) =>
    `“${value}” was shortened by a spreadsheet; format the column as text`,
  bad_price: ({ value }) => `“${value}” is not a price in whole rupiah, such as 85.000 or 85K`,
  low_price: ({ value }) => `“${value}” is too low for rupiah; write thousands as 85.000 or 85K`,
  high_price: ({ most }) => `a price can be at most ${grouped(most)} rupiah`,
  bad_date: ({ value }) => `“${value}” is not a date, such as 2027-01-14 or 14 Jan 2027`,
  ambiguous_dates: ({ value }) =>
    `“${value}” could be day first or month first; say which with --dates dmy or --dates mdy`,
  mixed_dates: ({ value }) => `“${value}” has its day and month the other way round from the rest`,
  dates_reversed: () => 'the check-out is before the check-in',
  bad_email: ({ value }) => `“${value}” is not an email address`,
  large_party: ({ most }) => `a stay can have at most ${most} guests`,
  bad_tag_code: ({ value }) =>
    `“${value}” is not a tag code, which has up to 40 letters, digits and dashes`,
  not_yes_or_no: ({ value }) => `“${value}” is neither yes nor no`,
  unknown_food: ({ value }) => `“${value}” is not a known allergen or diet`,
  about_every_dish: ({ value }) =>
    `“${value}” may change what every row means; say it in the columns, and remove this line`,
  unknown_dish: ({ value }) =>
    `“${value}” is not on the menu; correct its name, or give its outlet and price to add it`,
  ambiguous_dish: ({ value, places }) =>
    `“${value}” is on the menu more than once (${places}); give its outlet and section`,
  contradiction: ({ claim, tag }) =>
    `a dish can’t be marked both “${inWords(claim)}” and “${inWords(tag)}”`,
  unknown_status: ({ value }) => `“${value}” is not booked, in house, checked out or cancelled`,
  unknown_villa: ({ value }) => `there is no villa “${value}”`,
  differs: ({ otherRow }) => `row ${otherRow} is about the same thing, and says otherwise`,
  refused: ({ reason }) => reason,
};

const listed = (foods) => foods.map(inWords).join(', ');

export const WHY_UNREVIEWED = {
  not_understood: ({ value, column }) => `“${value}” under “${column}” was not understood`,
  not_checked: ({ column }) => `It is not ticked under “${column}”`,
  unlisted: ({ value, column }) =>
    `“${value}” under “${column}” points to an allergen that the dish is not marked with`,
  disagrees: ({ foods, column }) =>
    `by “${column}” it has no ${listed(foods)}, but another cell or the menu says that it has`,
  not_covered: ({ foods }) => `the file says nothing of ${listed(foods)}`,
  not_stated: () => 'the file neither lists allergens nor says “none”',
  has_options: () => 'a file can’t vouch for a dish’s options',
  reworded: () => 'the description changed, and the file does not give all the allergens',
};

export const NOTES = {
  new_outlet: ({ names, open, close }) => `New outlets, open ${open} to ${close}: ${names}.`,
  outlet_restored: ({ name }) => `${name} was archived, and is back on the menu.`,
  unreviewed: ({ count }) => `Dishes whose allergens the kitchen has yet to review: ${count}.`,
  status_kept: ({ count }) =>
    `Stays that are further on than the file says, and stay so: ${count}.`,
  erased: ({ count }) => `Stays whose guests were erased, and are not brought back: ${count}.`,
  cancelled_skipped: ({ count }) => `Cancelled stays with no villa, left out: ${count}.`,
  overdue: ({ count }) =>
    `Stays that are in house past their check-out, and hold their villa until checked out: ${count}.`,
  unnamed_leads: ({ names }) =>
    `Someone new joins the stay of ${names}. If the booking changed hands, remove the earlier guest at the Front desk.`,
  unread_allergens: ({ heading }) =>
    `The column “${heading}” seems to be about allergens or diets, and was not read.`,
  unread_sheets: ({ name, names }) => `Only the sheet “${name}” was read, not ${names}.`,
  totals: ({ names }) => `Rows of totals, left out: ${names}.`,
  dates_maybe_swapped: () =>
    'Some dates are text and some are Excel’s own. Excel may have swapped days and months: check them.',
};
