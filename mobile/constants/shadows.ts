/** Values for the `boxShadow` style. */
export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.16)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.24)',
};
