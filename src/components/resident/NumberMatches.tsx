import type { Resident } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useFindResidentsByNumberQuery } from '../../redux/backend-queries';
import { layoutStyles } from '../../themes/layout-styles';
import { ListSkeleton } from '../feedback/ListSkeleton';
import { describeLookup } from '../feedback/message-content';
import { MessageView } from '../feedback/MessageView';
import { Notice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { UsersIcon } from '../icons/icons';
import { KEYBOARD_SCROLL_PROPS } from '../lists/keyboard-scroll-props';
import { ResidentRow } from './ResidentRow';

interface NumberMatchesProps {
  studentNumber: string;
  onChoose(resident: Resident): void;
}

/** Lists the residents who have `studentNumber`, with a warning when there are several. */
export function NumberMatches({ studentNumber, onChoose }: NumberMatchesProps) {
  const { t } = useTranslation();

  function renderMatches(residents: Resident[]) {
    if (residents.length === 0) {
      return <MessageView {...describeLookup(t, 'notFound')} />;
    }
    return (
      <ScrollView {...KEYBOARD_SCROLL_PROPS}>
        {residents.length > 1 && (
          <View style={layoutStyles.toolbar}>
            <Notice
              tone="warning"
              icon={UsersIcon}
              title={t('chooser.noticeTitle', { count: residents.length })}
              message={t('chooser.noticeMessage')}
            />
          </View>
        )}
        {residents.map(resident => (
          <ResidentRow
            key={resident.entryId}
            resident={resident}
            onPress={onChoose}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <QueryView
      query={useFindResidentsByNumberQuery(studentNumber)}
      skeleton={<ListSkeleton rowCount={2} />}
      forbiddenContent={describeLookup(t, 'forbidden')}
    >
      {renderMatches}
    </QueryView>
  );
}
