const { compare } = new Intl.Collator('en', { numeric: true });

/** Villa 2 comes before villa 10. */
export const byText = (field) => (a, b) => compare(a[field], b[field]);

export const bySpotName = (a, b) => compare(a.area, b.area) || compare(a.label, b.label);
