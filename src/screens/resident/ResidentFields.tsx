import { calculateAge, getLegalName, type Resident } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemedText } from '../../components/text/ThemedText';
import { useToday } from '../../hooks/use-today';
import { formatCalendarDate } from '../../services/format/dates';
import { layoutStyles } from '../../themes/layout-styles';
import { radii, sizes, spacing } from '../../themes/metrics';
import { createThemedStyles } from '../../themes/theme-context';

export function ResidentFields({ resident }: { resident: Resident }) {
  const { t } = useTranslation();
  const today = useToday();
  const styles = useStyles();
  const { studentNumber, dateOfBirth } = resident;
  const fields = [
    {
      label: t('resident.legalName'),
      value: resident.firstName && getLegalName(resident),
    },
    { label: t('resident.studentNumber'), value: studentNumber },
    {
      label: t('resident.dateOfBirth'),
      value: dateOfBirth && formatCalendarDate(dateOfBirth),
    },
    {
      label: t('resident.age'),
      value: dateOfBirth && String(calculateAge(dateOfBirth, today)),
    },
  ].filter(field => field.value);

  return (
    <View style={styles.card}>
      {fields.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[styles.row, index > 0 && styles.divider]}
        >
          <ThemedText color="textMuted">{label}</ThemedText>
          <ThemedText style={layoutStyles.shrink}>{value}</ThemedText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: palette.card,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: spacing.lg,
    minHeight: sizes.fieldRow,
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: sizes.border, borderTopColor: palette.border },
}));
