import {
  matchTierSchema,
  type MatchTier,
  type NameSearchResult,
  type Resident,
} from '@foyer/core';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import type { MessageContent } from '../../components/feedback/message-content';
import { MessageView } from '../../components/feedback/MessageView';
import { Notice } from '../../components/feedback/Notice';
import { SearchXIcon } from '../../components/icons/icons';
import { KEYBOARD_SCROLL_PROPS } from '../../components/lists/keyboard-scroll-props';
import { ResidentRow } from '../../components/resident/ResidentRow';
import { Caption } from '../../components/text/Caption';
import { SectionHeading } from '../../components/text/SectionHeading';
import { useResidentNavigation } from '../../hooks/use-resident-navigation';
import { layoutStyles } from '../../themes/layout-styles';
import { SuggestionRow } from './SuggestionRow';

interface ResultSection {
  key: MatchTier | 'similar';
  data: Resident[];
}

function groupResidents({
  residents,
  similarResidents,
}: NameSearchResult): ResultSection[] {
  const sections: ResultSection[] = [
    ...matchTierSchema.options.map(tier => ({
      key: tier,
      data: residents.filter(({ matchTier }) => matchTier === tier),
    })),
    { key: 'similar', data: similarResidents },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

interface NameResultListProps {
  result: NameSearchResult;
  onChooseSuggestion(suggestion: string): void;
}

export function NameResultList({
  result,
  onChooseSuggestion,
}: NameResultListProps) {
  const { t } = useTranslation();
  const { openResident } = useResidentNavigation();
  const sections = groupResidents(result);
  const noMatchContent: MessageContent = {
    icon: SearchXIcon,
    tone: 'neutral',
    title: t('lookup.notFound.title'),
    message: t(
      result.isTruncated ? 'search.truncated' : 'search.noMatchMessage',
    ),
  };

  if (sections.length === 0) {
    return <MessageView {...noMatchContent} />;
  }
  return (
    <SectionList
      {...KEYBOARD_SCROLL_PROPS}
      // Other residents start at the top, not at the previous list's scroll offset.
      key={result.residents.map(({ entryId }) => entryId).join()}
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyExtractor={resident => resident.entryId}
      renderItem={({ item }) => (
        <ResidentRow resident={item} onPress={openResident} />
      )}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={t(`search.section.${section.key}`)} />
      )}
      ListHeaderComponent={
        result.residents.length === 0 ? (
          <View style={layoutStyles.toolbar}>
            <Notice {...noMatchContent} />
          </View>
        ) : (
          <SuggestionRow
            suggestions={result.suggestions}
            onChoose={onChooseSuggestion}
          />
        )
      }
      ListFooterComponent={
        result.isTruncated ? (
          <View style={layoutStyles.footer}>
            <Caption isCentered>{t('search.truncated')}</Caption>
          </View>
        ) : null
      }
    />
  );
}
