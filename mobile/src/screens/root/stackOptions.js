import { colors } from '../../theme';

export const stackOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.ground },
};
