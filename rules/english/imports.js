export const imports = {
  too_many_rows: 'A file can have at most 20,000 rows',
  too_many_arrivals: 'An arrivals list can have at most 5,000 rows. Import it in parts',
  too_many_columns: 'A file can have at most 500 columns',
  long_cell: 'A cell can have at most 32,767 characters',
  large_workbook: 'This workbook is too large once it is unpacked. Save the sheet as CSV',
  unreadable_file: 'This file could not be read. Save it as CSV UTF-8 or as an .xlsx workbook',
  unknown_column: 'Leave a column blank, or name one of: {{names}}',
  file_has_problems: 'Nothing was imported, because the file has problems',

  // A report's problems.
  import_bad_text_id: '“{{value}}” is not a text ID. Keep that column as it was downloaded.',
  import_no_language: 'No column is read as a language.',
  import_lost_letters:
    '“{{value}}” has lost its letters. Save the sheet as CSV UTF-8 or as an .xlsx workbook.',
  import_no_rows: 'There are no rows to import.',
  import_missing_column: 'No column is read as “{{field}}”.',
  import_repeated_column: 'More than one column is read as “{{field}}”. Keep one.',
  import_bad_quote: 'A quotation mark is not closed.',
  import_extra_cells:
    'It has more cells than the headings. Put quotes round text that holds a separator.',
  import_empty: 'This can’t be empty.',
  import_spreadsheet_error:
    '“{{value}}” is a spreadsheet error. Open the file in a spreadsheet, check the formula and save it.',
  import_lost_digits: '“{{value}}” was shortened by a spreadsheet. Format the column as text.',
  import_bad_price: '“{{value}}” is not a price in whole rupiah, such as 85.000 or 85K.',
  import_low_price: '“{{value}}” is too low for rupiah. Write thousands as 85.000 or 85K.',
  import_bad_date: '“{{value}}” is not a date, such as 2027-01-14 or 14 Jan 2027.',
  import_ambiguous_dates: '“{{value}}” in row {{row}} could be read either way.',
  import_mixed_dates: '“{{value}}” has its day and month the other way round from the rest.',
  import_dates_reversed: 'The check-out is before the check-in.',
  import_bad_email: '“{{value}}” is not an email address.',
  import_not_yes_or_no: '“{{value}}” is neither yes nor no.',
  import_unknown_status: '“{{value}}” is not booked, in house, checked out or cancelled.',
  import_unknown_villa:
    'There is no villa “{{value}}”. If it is new, add it in the catalogue first.',
  import_differs: 'Row {{otherRow}} is about the same thing, and says otherwise.',
  import_too_long: 'This can have at most {{most}} characters.',
  import_high_price: 'A price can be at most {{most}} rupiah.',
  import_large_party: 'A stay can have at most {{most}} guests.',
  import_bad_tag_code:
    '“{{value}}” is not a tag code, which has up to 40 letters, digits and dashes.',
  import_contradiction: 'A dish can’t be marked both “{{claim}}” and “{{tag}}”.',
  import_about_every_dish:
    '“{{value}}” may change what every row means. Say it in the columns, and remove this line.',
  import_unknown_dish:
    '“{{value}}” is not on the menu. Correct its name, or give its outlet and price to add it.',
  import_ambiguous_dish:
    '“{{value}}” is on the menu more than once ({{places}}). Give its outlet and section.',
  import_more_consequences: 'What this would cancel has changed since the preview.',

  // Its questions.
  import_same_guest: 'Is {{name}} the same person as {{known}}, who is already on this stay?',
  import_moved_guest:
    'Is {{name}} the same person as {{known}} of Villa {{villa}}? They would change stay with their needs, and sign in again.',
  import_same_stay:
    'Is the booking of {{name}} the same stay as that of {{known}} in Villa {{villa}}, {{checkIn}} to {{checkOut}}?',
  import_same_party:
    'Does {{name}} share Villa {{villa}} with {{known}}, {{checkIn}} to {{checkOut}}? They would be one party, with one sign-in code and one bill.',
  import_several_people: 'Is “{{name}}” {{count}} people?',
  import_file_is_newer:
    'The stay of {{name}} differs from the file, and the desk may have changed it. Should the file replace it?',

  // Why it leaves a row out.
  import_no_villa: 'It has no villa yet.',
  import_no_reference: 'It has no reference yet.',
  import_waitlisted: 'It is not booked yet.',
  import_villa_not_free: 'Another party has its villa on those dates.',
  import_villa_taken:
    'Villa {{villaNumber}} is taken by {{lastName}}, {{checkIn}} to {{checkOut}}.',
  import_no_longer_shares:
    'It shares a stay, and now has another villa. Move or separate the party at the Front desk.',

  // Its notes.
  import_several_emails:
    'Rows with several email addresses, of which none is kept: {{names}}. The Front desk can record the one that signs in.',
  import_needs_shared: 'Rows that name several guests, who each get the row’s needs: {{names}}.',
  import_still_removed: 'Removed from their stay earlier, and not brought back: {{names}}.',
  import_sharers_gone:
    'The booking of {{names}} has ended, but the stay that they share goes on. Remove them at the Front desk.',
  import_outlet_restored: '{{name}} was archived, and returns to the menu.',
  import_unread_allergens:
    'The column “{{heading}}” seems to be about allergens or diets, and is not read.',
  import_unread_sheets: 'Only the sheet “{{name}}” is read, not {{names}}.',
  import_dates_maybe_swapped:
    'Some dates are text and some are Excel’s own. Excel may have swapped days and months, so please check them.',
  import_unnamed_leads:
    'Someone new joins the stay of {{names}}. If the booking changed hands, remove the earlier guest at the Front desk.',
  import_new_outlet:
    'New outlets, open {{open}} to {{close}}: {{names}}. You can change their hours in the catalogue.',
  import_unreviewed: 'Dishes whose allergens the kitchen has yet to review: {{count}}.',
  import_status_kept: 'Stays that are further on than the file says, and stay so: {{count}}.',
  import_cancelled_skipped: 'Cancelled stays with no villa, left out: {{count}}.',
  import_overdue:
    'Stays that are in house past their check-out, and hold their villa until checked out: {{count}}.',
  import_erased: 'Stays whose guests were erased, and are not brought back: {{count}}.',
  import_texts_changed:
    'Left out, because the original has changed or gone since the sheet was downloaded: rows {{names}}.',
  import_totals: 'Rows of totals, left out: {{names}}.',

  // Why it leaves a dish unreviewed.
  import_not_understood: '“{{value}}” under “{{column}}” was not understood.',
  import_not_checked: 'It is not ticked under “{{column}}”.',
  import_unlisted:
    '“{{value}}” under “{{column}}” points to an allergen that the dish is not marked with.',
  import_disagrees:
    'By “{{column}}” it has no {{foods}}, but another cell or the menu says that it has.',
  import_not_covered: 'The file says nothing of {{foods}}.',
  import_not_stated: 'The file neither lists allergens nor says “none”.',
  import_has_options: 'A file can’t vouch for a dish’s options.',
  import_reworded: 'The description changed, and the file does not give all the allergens.',
};
