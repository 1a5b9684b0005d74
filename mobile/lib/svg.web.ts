// A browser draws these itself, with less to load and to render than through react-native-svg.
export const Svg = 'svg';
export const Path = 'path';
