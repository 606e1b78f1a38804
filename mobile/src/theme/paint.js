import { StyleSheet } from 'react-native';
import { colors } from '.';

// Made once, because the web works out an inline style afresh each time that it is drawn.
const byColor = (property) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { [property]: color }]),
    ),
  );

export const inks = byColor('color');
export const grounds = byColor('backgroundColor');
export const borders = byColor('borderColor');
