import type { Resident } from '@foyer/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeLookup } from '../../components/feedback/message-content';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { useGetResidentQuery } from '../../redux/backend-queries';
import { layoutStyles } from '../../themes/layout-styles';
import { radii, sizes, spacing } from '../../themes/metrics';

interface ResidentQueryViewProps {
  entryId: string;
  children(resident: Resident): ReactNode;
}

export function ResidentQueryView({
  entryId,
  children,
}: ResidentQueryViewProps) {
  const { t } = useTranslation();
  return (
    <QueryView
      query={useGetResidentQuery(entryId)}
      forbiddenContent={describeLookup(t, 'forbidden')}
      skeleton={
        <Skeleton style={[layoutStyles.cardList, styles.skeleton]}>
          <SkeletonBlock width="100%" height={sizes.control + spacing.sm} />
          <SkeletonBlock
            width={sizes.portrait}
            height={sizes.portrait}
            borderRadius={radii.photo}
          />
          <SkeletonBlock width="50%" height={spacing.xxl} />
          <SkeletonBlock width="30%" height={spacing.xl} />
          <SkeletonBlock width="100%" height={sizes.portrait} />
        </Skeleton>
      }
    >
      {children}
    </QueryView>
  );
}

const styles = StyleSheet.create({ skeleton: { alignItems: 'center' } });
