// One family name per weight: Android ignores fontWeight for bundled fonts.
export const FONT_FAMILIES = {
  regular: 'RedditSans-Regular',
  medium: 'RedditSans-Medium',
  semibold: 'RedditSans-SemiBold',
  bold: 'RedditSans-Bold',
  extrabold: 'RedditSans-ExtraBold',
};

// `maxScale` caps the system's text size. Large type needs less enlargement.
export const TEXT_VARIANTS = {
  total: { size: 48, lineHeight: 56, weight: 'extrabold', maxScale: 1.15 },
  hero: { size: 32, lineHeight: 38, weight: 'bold', maxScale: 1.3 },
  title: { size: 28, lineHeight: 34, weight: 'bold', maxScale: 1.3 },
  subtitle: { size: 22, lineHeight: 28, weight: 'bold', maxScale: 1.5 },
  heading: { size: 18, lineHeight: 24, weight: 'bold', maxScale: 1.7 },
  large: { size: 17, lineHeight: 24, weight: 'regular', maxScale: 1.8 },
  body: { size: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  caption: { size: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  micro: { size: 12, lineHeight: 16, weight: 'medium', maxScale: 1.2 },
};
