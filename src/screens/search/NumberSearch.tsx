import { MAX_STUDENT_NUMBER_LENGTH } from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { describeLookup } from '../../components/feedback/message-content';
import { MessageView } from '../../components/feedback/MessageView';
import { HashIcon } from '../../components/icons/icons';
import { SearchField } from '../../components/inputs/SearchField';
import { NumberMatches } from '../../components/resident/NumberMatches';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useResidentNavigation } from '../../hooks/use-resident-navigation';
import { useSession } from '../../hooks/use-session';
import { getLookupStatus } from '../../services/queue/lookup-status';
import type { UnresolvedScanRecord } from '../../services/storage/stored-schemas';
import { layoutStyles } from '../../themes/layout-styles';
import { useNumberSearch } from './use-number-search';

function UnresolvedResult({ record }: { record: UnresolvedScanRecord }) {
  const { t } = useTranslation();
  const isSignInRequired = useSession().isExpired;
  const content = describeLookup(t, getLookupStatus(record, isSignInRequired));
  useAnnouncement(content.title);
  return <MessageView {...content} />;
}

interface NumberSearchProps {
  text: string;
  autoFocus: boolean;
  onChangeText(text: string): void;
}

export function NumberSearch({
  text,
  autoFocus,
  onChangeText,
}: NumberSearchProps) {
  const { t } = useTranslation();
  const { openResident } = useResidentNavigation();
  const { record, isRunning, validationError, submitSearch, resetSearch } =
    useNumberSearch();

  function renderResult() {
    if (isRunning) {
      return <ListSkeleton rowCount={1} />;
    }
    if (!record) {
      return (
        <MessageView
          icon={HashIcon}
          tone="success"
          title={t('search.numberHintTitle')}
          message={t('search.numberHintMessage')}
        />
      );
    }
    return record.state === 'Resolved' ? (
      <NumberMatches
        studentNumber={record.studentNumber}
        onChoose={openResident}
      />
    ) : (
      <UnresolvedResult record={record} />
    );
  }

  return (
    <>
      <View style={layoutStyles.toolbar}>
        <SearchField
          label={t('search.numberField')}
          inputMode="numeric"
          autoFocus={autoFocus}
          value={text}
          errorMessage={
            validationError &&
            t(`search.${validationError}`, { count: MAX_STUDENT_NUMBER_LENGTH })
          }
          onChangeText={nextText => {
            resetSearch();
            onChangeText(nextText);
          }}
          onSubmitEditing={() => submitSearch(text)}
        />
      </View>
      {renderResult()}
      {/* The iOS number pad has no return key. */}
      <View style={layoutStyles.footer}>
        <PillButton
          label={t('search.submit')}
          isLoading={isRunning}
          onPress={() => submitSearch(text)}
        />
      </View>
    </>
  );
}
