export interface Swatch {
  name: string;
  color: string;
}

export const BLACK = '#000000';
export const WHITE = '#ffffff';
export const GRAY = '#8b8d98';

/** Solid colours that "Colour by person" assigns, in order. */
export const personSwatches: Swatch[] = [
  { name: 'Purple', color: '#8e5cf0' },
  { name: 'Orange', color: '#f08a24' },
  { name: 'Blue', color: '#1f7ae0' },
  { name: 'Green', color: '#1fa85b' },
  { name: 'Pink', color: '#ee5fb0' },
  { name: 'Yellow', color: '#e3c52b' },
  { name: 'Red', color: '#d93434' },
  { name: 'Teal', color: '#19b5b8' },
  { name: 'Brown', color: '#8a5a36' },
  { name: 'Navy', color: '#2f3f8f' },
  { name: 'Lime', color: '#9ccc3c' },
  { name: 'Plum', color: '#852a66' },
];

/** Colours offered for Solid areas and for the background of a layout. */
export const fillSwatches: Swatch[] = [
  { name: 'Black', color: BLACK },
  { name: 'White', color: WHITE },
  { name: 'Grey', color: GRAY },
  ...personSwatches,
];
