import { StyleSheet } from 'react-native';
import { colors, spacing } from '.';

// Made once, because the web works out an inline style afresh each time that it is drawn.
const stylesOf = (property, values) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, { [property]: value }]),
    ),
  );

export const inks = stylesOf('color', colors);
export const grounds = stylesOf('backgroundColor', colors);
export const borders = stylesOf('borderColor', colors);
export const gaps = stylesOf('gap', spacing);
