import { createStyles } from '../../theme';

/** The box that every kind of field shares. */
export const useBoxStyles = createStyles(({ colors, corners, sizes, space, type }) => ({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corners.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  // A line height moves the text of a one-line input off centre on iOS.
  text: { fontFamily: type.input.fontFamily, fontSize: type.input.fontSize, color: colors.ink },
  focused: { borderColor: colors.brandInk, boxShadow: `0 0 0 1px ${colors.brandInk}` },
  invalid: { borderColor: colors.alarmInk },
}));
