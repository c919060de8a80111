import {
  getActiveAssignments,
  getUpcomingAssignments,
  type Resident,
} from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { EyeOffIcon } from '../../components/icons/icons';
import { ResidentBadges } from '../../components/resident/ResidentBadges';
import { useResidencyNotice } from '../../components/resident/use-residency-notice';
import { ThemedText } from '../../components/text/ThemedText';
import { useToday } from '../../hooks/use-today';
import { formatResidentName } from '../../i18n/resident-labels';
import { layoutStyles } from '../../themes/layout-styles';
import { spacing } from '../../themes/metrics';
import { AssignmentCard } from './AssignmentCard';
import { ResidentFields } from './ResidentFields';
import { ResidentPortrait } from './ResidentPortrait';

const MAX_TITLE_LENGTH = 32;

export function ResidentProfile({ resident }: { resident: Resident }) {
  const { t } = useTranslation();
  const today = useToday();
  const name = formatResidentName(t, resident);
  const residency = useResidencyNotice(resident);
  const assignments = [
    ...getActiveAssignments(resident, today),
    ...getUpcomingAssignments(resident, today),
  ];

  return (
    <ScrollView tabIndex={0} contentContainerStyle={layoutStyles.cardList}>
      {resident.isConfidential && (
        <Notice
          icon={EyeOffIcon}
          tone="danger"
          title={t('resident.confidentialTitle')}
          message={t('resident.confidentialMessage')}
        />
      )}
      <Notice {...residency} isProminent />
      <View style={styles.identity}>
        <ResidentPortrait resident={resident} />
        <ThemedText
          headingLevel={2}
          variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          isCentered
          style={styles.name}
        >
          {name}
        </ThemedText>
        <ResidentBadges resident={resident} showsStatus showsAge />
      </View>
      <ResidentFields resident={resident} />
      {assignments.map(assignment => (
        <AssignmentCard
          key={`${assignment.roomId}/${assignment.bed}/${assignment.startDate}`}
          assignment={assignment}
          isUpcoming={assignment.startDate > today}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
});
