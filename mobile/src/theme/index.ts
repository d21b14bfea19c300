import tokens from './tokens.json';

export const { colors, fonts, radii } = tokens;
