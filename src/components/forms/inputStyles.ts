import { RADIUS, SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { TYPE } from '@/theme/typography';

/** The box that text inputs, pickers and dates all sit in. */
export const useInputStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  spaced: { gap: SPACE.sm },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.bad },
  text: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACE.md,
    paddingHorizontal: 0,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  number: TYPE.numberInput,
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  computed: { color: palette.muted },
}));
